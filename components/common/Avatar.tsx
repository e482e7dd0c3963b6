import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

/** The first letter of `name` in a circle. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: useColors().brandTint };
  return (
    <View aria-hidden style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      <Text
        weight="semibold"
        color="brandText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
