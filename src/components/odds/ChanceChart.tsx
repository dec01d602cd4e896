/** How the chance of at least one block grows with time. */
import { chanceCurve } from '@pitlamp/core/odds/odds';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components/Card';
import { Chart } from '@/components/charts/Chart';
import type { Plot } from '@/components/charts/plot';
import { useOddsWords } from '@/hooks/useOddsWords';

export function ChanceChart({ expectedS }: { expectedS: number }) {
  const { t } = useTranslation();
  const words = useOddsWords();

  const { plot, label } = useMemo(() => {
    const { unit, span, points } = chanceCurve(expectedS);
    const time = (after: number) => words.inUnit(after, unit);
    const plot: Plot = {
      runs: [
        points.map(({ after, chance }) => ({ at: after, mean: chance, min: chance, max: chance })),
      ],
      x: { type: 'value', from: 0, to: span, finestStep: 1, label: time },
      y: { label: words.percent },
      describe: ({ at, mean }) => [t('odds.within', { time: time(at) }), words.chance(mean)],
    };
    const chance = words.chance(points.at(-1)?.chance ?? 0);
    return { plot, label: t('odds.curveEnd', { time: time(span), chance }) };
  }, [expectedS, words, t]);

  return (
    <Section title={t('odds.curve')} footnote={label}>
      <Card>
        <Chart plot={plot} label={t('odds.curve')} className="h-44" />
      </Card>
    </Section>
  );
}
