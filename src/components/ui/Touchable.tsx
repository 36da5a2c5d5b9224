import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.55;
const FEEDBACK_DURATION_MS = 90;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button role and press feedback. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? PRESSED_OPACITY : 1,
          transitionProperty: 'opacity',
          transitionDuration: FEEDBACK_DURATION_MS,
        },
      ]}
    />
  );
}
