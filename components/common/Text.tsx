import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { type ColorName, fontWeights, typography } from '@/lib/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to `secondary` for the secondary and caption variants, otherwise to `text`. */
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: TextStyle['textAlign'];
  /** Equal-width digits, for figures in columns. */
  tabular?: boolean;
  /** Takes the free width of a row. */
  flex?: boolean;
}

export function Text({ variant = 'body', color, weight, align, tabular, flex, style, ...props }: TextProps) {
  const colors = useColors();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        typography[variant],
        weight && fontWeights[weight],
        { color: colors[color ?? defaultColor], textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        flex && { flex: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
