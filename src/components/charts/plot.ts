/** What a chart shows, in no library's terms. */
import type { Point } from '@pitlamp/core/history/model';

export interface Plot {
  /** Each run is one line through its means, over a band from minimum to maximum. */
  runs: Point[][];
  x: {
    type: 'time' | 'value';
    from: number;
    to: number;
    /** Ticks that were any closer would repeat their label. */
    finestStep: number;
    label: (at: number) => string;
  };
  y: { label: (value: number) => string };
  /** The tooltip's lines. */
  describe: (point: Point) => string[];
}
