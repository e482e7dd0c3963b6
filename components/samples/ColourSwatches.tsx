import { ColourSwatch } from '@/components/base-data/ColourLabel';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';

const MAX_SWATCH_COUNT = 5;

/** A short row of swatches. Renders nothing without `colours`. */
export function ColourSwatches({ colours }: { colours: readonly string[] }) {
  const describeColour = useColourDisplay();
  if (colours.length === 0) return null;
  return (
    <Row gap="xs">
      {colours.slice(0, MAX_SWATCH_COUNT).map((name) => (
        <ColourSwatch key={name} hex={describeColour(name).hex} size={14} />
      ))}
      {colours.length > MAX_SWATCH_COUNT && <Text variant="caption">+{colours.length - MAX_SWATCH_COUNT}</Text>}
    </Row>
  );
}
