import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { type ColorName, radius, type Tone, tones } from '@/lib/tokens';

export type IconName = MaterialDesignIconsIconName;

export function Icon({ name, size = 22, color = 'text' }: { name: IconName; size?: number; color?: ColorName }) {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** An icon on a tinted square. */
export function IconTile({ name, tone = 'brand', size = 40 }: { name: IconName; tone?: Tone; size?: number }) {
  const backgroundColor = useColors()[tones[tone].tint];
  const shape = { width: size, height: size, borderRadius: radius.card };
  return (
    <View style={[shape, { backgroundColor, alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={tones[tone].color} />
    </View>
  );
}
