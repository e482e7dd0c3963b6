import { Pressable, type PressableProps, type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with the app's pressed feedback. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />;
}

/** A `Touchable` when it has `onPress`, otherwise a plain view. */
export function OptionalTouchable({ onPress, ...props }: ViewProps & { onPress?: () => void }) {
  return onPress ? <Touchable {...props} onPress={() => onPress()} /> : <View {...props} />;
}
