/** Turns a plot into ECharts' settings. */
import type { Point } from '@pitlamp/core/history/model';
import type { LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption, TooltipComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

import type { Plot } from '@/components/charts/plot';
import type { Palette } from '@/constants/themes';
import { channels } from '@/utils/color';

type ChartOption = ComposeOption<LineSeriesOption | GridComponentOption | TooltipComponentOption>;

/** A place on the x axis. One with no point is the gap after a run, which breaks the line. */
interface Stop {
  at: number;
  point?: Point;
  alone?: boolean;
}

const faded = (hex: string, opacity: number) => `rgba(${channels(hex).join()},${opacity})`;

const stopsOf = (runs: Point[][]) =>
  runs.flatMap((run, index): Stop[] => {
    const stops = run.map((point) => ({ at: point.at, point, alone: run.length === 1 }));
    const [last, next] = [run.at(-1), runs[index + 1]?.[0]];
    return last && next ? [...stops, { at: (last.at + next.at) / 2 }] : stops;
  });

function seriesOf(stops: Stop[], color: string): LineSeriesOption[] {
  const line = (valueOf: (point: Point) => number, dotSize = 0): LineSeriesOption => ({
    type: 'line',
    smooth: 0.3,
    smoothMonotone: 'x',
    symbol: 'none',
    symbolSize: dotSize,
    silent: true,
    itemStyle: { color },
    lineStyle: { width: 0 },
    data: stops.map(({ at, point, alone }) => ({
      value: [at, point ? valueOf(point) : '-'],
      symbol: alone && dotSize ? 'circle' : 'none',
    })),
  });
  const colorStops = [
    { offset: 0, color: faded(color, 0.12) },
    { offset: 1, color: faded(color, 0) },
  ];
  return [
    { ...line(({ min }) => min), stack: 'band' },
    {
      ...line(({ min, max }) => max - min, 2),
      stack: 'band',
      stackStrategy: 'all',
      areaStyle: { color, opacity: 0.15 },
      // A spike is one bucket wide, too thin to see by its fill alone.
      lineStyle: { width: 1, opacity: 0.3 },
    },
    {
      ...line(({ mean }) => mean, 5),
      lineStyle: { width: 1.5, cap: 'round' },
      areaStyle: { opacity: 1, color: { type: 'linear', x: 0, y: 0, x2: 0, y2: 1, colorStops } },
    },
  ];
}

/** Labels have two or three digits, so ticks stay at least one step of the second digit apart. */
function finestValueStep(runs: Point[][]) {
  const top = Math.max(...runs.flat().map(({ max }) => max));
  return top > 0 ? 10 ** Math.floor(Math.log10(top) - 1) : 1;
}

export function chartOption({ runs, x, y, describe }: Plot, palette: Palette): ChartOption {
  const stops = stopsOf(runs);
  const labels = { color: palette.muted, fontSize: 10, hideOverlap: true };
  return {
    animation: false,
    grid: { left: 0, right: 8, top: 8, bottom: 2 },
    xAxis: {
      type: x.type,
      min: x.from,
      max: x.to,
      minInterval: x.finestStep,
      splitNumber: 4,
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { show: false },
      axisLabel: { ...labels, formatter: (at: number) => x.label(at) },
    },
    yAxis: {
      type: 'value',
      scale: true,
      splitNumber: 3,
      minInterval: finestValueStep(runs),
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { lineStyle: { color: palette.border, type: 'dashed' } },
      axisLabel: { ...labels, formatter: (value) => y.label(value) },
    },
    series: seriesOf(stops, palette.accent),
    tooltip: {
      trigger: 'axis',
      // Drawn inside the chart, as on a phone, and never as HTML.
      renderMode: 'richText',
      confine: true,
      backgroundColor: palette.raised,
      borderColor: palette.border,
      shadowBlur: 0,
      textStyle: { color: palette.text, fontSize: 12, lineHeight: 17 },
      axisPointer: { lineStyle: { color: palette.muted } },
      formatter(touched) {
        const point = stops[[touched].flat()[0]?.dataIndex ?? -1]?.point;
        return point ? describe(point).join('\n') : '';
      },
    },
  };
}
