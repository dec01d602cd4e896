/** Pitlamp's mark, a miner's safety lamp. `assets/mark.svg` holds the same drawing for the icons. */
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/useTheme';

export function Logo({ size }: { size: number }) {
  const { text, accent } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path
        d="M39 19v-4a9 9 0 0 1 18 0v4M31 46v28M65 46v28"
        fill="none"
        stroke={text}
        strokeWidth={4}
      />
      <Path d="M34 19h28l4 19H30zM27 41h42v6H27zM27 74h42v5H27zM29 82h38l4 10H25z" fill={text} />
      <Path d="M48 50c5 6 8 10 8 14a8 7 0 0 1-16 0c0-4 3-8 8-14z" fill={accent} />
    </Svg>
  );
}
