import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useColors } from '@/hooks/useColors';

export function ColourSwatch({ hex, size = 12 }: { hex: string | null; size?: number }) {
  const colors = useColors();
  const circle = { width: size, height: size, borderRadius: size / 2, borderWidth: 1, borderColor: colors.border };
  return <View style={[circle, hex ? { backgroundColor: hex } : { borderStyle: 'dashed' }]} />;
}

interface ColourLabelProps extends TextProps {
  /** The text stored on the document. */
  name: string;
}

/** A garment colour's swatch and name. A long name wraps. */
export function ColourLabel({ name, ...textProps }: ColourLabelProps) {
  const { label, hex } = useColourDisplay()(name);
  return (
    <Row style={styles.row}>
      <ColourSwatch hex={hex} />
      <Text style={styles.text} {...textProps}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
});
