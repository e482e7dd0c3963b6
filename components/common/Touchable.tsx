import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with the app's pressed feedback. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />;
}
