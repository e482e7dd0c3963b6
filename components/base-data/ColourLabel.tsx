import { View } from 'react-native';

import { Row } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useColors } from '@/hooks/useColors';

export function ColourSwatch({ hex, size = 12 }: { hex: string | null; size?: number }) {
  const colors = useColors();
  const circle = { width: size, height: size, borderRadius: size / 2, borderWidth: 1, borderColor: colors.border };
  return <View style={[circle, hex ? { backgroundColor: hex } : { borderStyle: 'dashed' }]} />;
}

/** A garment colour's swatch and name. `name` is the text stored on the document. */
export function ColourLabel({ name, ...textProps }: { name: string } & TextProps) {
  const { label, hex } = useColourDisplay()(name);
  return (
    <Row style={{ gap: 6, flexShrink: 1 }}>
      <ColourSwatch hex={hex} />
      <Text numberOfLines={1} style={{ flexShrink: 1 }} {...textProps}>
        {label}
      </Text>
    </Row>
  );
}
