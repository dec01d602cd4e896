/** An Ionicon in a theme colour. It is decoration: its control carries the label. */
import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';

import type { Tone } from '@/components/Text';
import { usePalette } from '@/hooks/useTheme';

import glyphs from '../../assets/icons.json';
import font from '../../assets/icons.ttf';

const Ionicons = createIconSet(glyphs, 'icons', font);

/** `npm run icons -- NAME` adds another. */
export type IconName = keyof typeof glyphs;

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
