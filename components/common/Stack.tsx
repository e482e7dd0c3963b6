import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'md', align, justify, flex, wrap, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: flex ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: StackProps) {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
