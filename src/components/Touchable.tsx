/** The base of everything that can be tapped: thumb-sized, and felt and seen when pressed. */
import { Pressable, type PressableProps } from 'react-native';

import { buzz, type Feedback } from '@/utils/haptics';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => unknown;
  feedback?: Feedback;
}

export function Touchable({ onPress, feedback = 'tap', className = '', ...props }: Props) {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${props.disabled ? 'opacity-50' : ''} ${className}`}
      onPress={() => {
        buzz(feedback);
        onPress();
      }}
      {...props}
    />
  );
}
