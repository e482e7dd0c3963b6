import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useColors } from '@/hooks/useColors';

const MAX_SINGLE_LINE_LENGTH = 8;

export function ColourSwatch({ hex, size = 12 }: { hex: string | null; size?: number }) {
  const colors = useColors();
  const circle = { width: size, height: size, borderRadius: size / 2, borderWidth: 1, borderColor: colors.border };
  return <View style={[circle, hex ? { backgroundColor: hex } : { borderStyle: 'dashed' }]} />;
}

interface ColourLabelProps extends TextProps {
  /** The text stored on the document. */
  name: string;
  /** Sets a long name in two small lines, so that names with the same beginning stay distinct in a narrow column. */
  isInTable?: boolean;
}

/** A garment colour's swatch and name. */
export function ColourLabel({ name, isInTable = false, ...textProps }: ColourLabelProps) {
  const { label, hex } = useColourDisplay()(name);
  const isWrapped = isInTable && label.length > MAX_SINGLE_LINE_LENGTH;
  return (
    <Row style={styles.row}>
      <ColourSwatch hex={hex} />
      <Text numberOfLines={isWrapped ? 2 : 1} style={[styles.text, isWrapped && styles.wrappedText]} {...textProps}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
  wrappedText: { fontSize: 12, lineHeight: 14 },
});
