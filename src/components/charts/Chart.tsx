/** The app's one chart. It fills the box that its class gives it. */
import { useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import type { Plot } from '@/components/charts/plot';
import { useLoaded } from '@/hooks/useLoaded';

const loadDrawing = () => import('@/components/charts/ChartDrawing');

interface Props {
  /** The chart is redrawn whenever this is a new object. */
  plot: Plot;
  /** What the chart says, for those who cannot see it. */
  label: string;
  className: string;
}

export function Chart({ plot, label, className }: Props) {
  const Drawing = useLoaded('chart', loadDrawing).data?.ChartDrawing;
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another measures as nothing.
    if (width && height) setSize({ width, height });
  }

  return (
    <View accessible role="img" aria-label={label} className={className} onLayout={measure}>
      <View className="absolute">{size && Drawing && <Drawing plot={plot} {...size} />}</View>
    </View>
  );
}
