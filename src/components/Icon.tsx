/** An Ionicon in a theme colour. It is decoration: its control carries the label. */
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import type { Tone } from '@/components/Text';
import { usePalette } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'text' }: Props) {
  const color = usePalette()[tone];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
