/** Draws a plot with ECharts. Only `Chart` imports this, and only when a chart is first shown. */
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { LineChart } from 'echarts/charts';
import { GridComponent, TooltipComponent } from 'echarts/components';
import { init, use as register, type EChartsType } from 'echarts/core';
import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

import { chartOption } from '@/components/charts/chartOption';
import type { Plot } from '@/components/charts/plot';
import { usePalette } from '@/hooks/useTheme';

register([SVGRenderer, LineChart, GridComponent, TooltipComponent]);

interface Props {
  plot: Plot;
  width: number;
  height: number;
}

export function ChartDrawing({ plot, width, height }: Props) {
  const palette = usePalette();
  const surface = useRef<View & HTMLElement>(null);
  const chart = useRef<EChartsType>(null);

  useEffect(() => {
    const made = init(surface.current, null, { renderer: 'svg', width, height });
    chart.current = made;
    return () => made.dispose();
  }, [width, height]);

  useEffect(() => {
    chart.current?.setOption(chartOption(plot, palette));
  }, [plot, palette, width, height]);

  return Platform.OS === 'web' ? <View ref={surface} /> : <SvgChart ref={surface} />;
}
