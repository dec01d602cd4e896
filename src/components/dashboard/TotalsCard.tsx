/** The fleet at a glance. Each algorithm has a hashrate of its own; watts add up over all. */
import { fleetTotals, type AlgorithmTotals } from '@pitlamp/core/fleet/totals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Tile';
import { useFleet } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';
import { ifReported } from '@/utils/ifReported';

export function TotalsCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = fleetTotals(useFleet((state) => state));
  const { headline, powerReportedBy, onlineCount } = totals;
  const others = totals.algorithms.slice(1);

  const nameOf = ({ algorithm }: AlgorithmTotals) => t(`dashboard.algorithm.${algorithm}`);
  const efficiencyOf = ({ efficiencyJth, algorithm }: AlgorithmTotals) =>
    ifReported(efficiencyJth, (figure) => format.efficiency(figure, algorithm));
  const headlineName =
    others.length > 0 || headline.algorithm !== 'sha256d' ? nameOf(headline) : null;
  const powerNote =
    powerReportedBy < onlineCount
      ? t('dashboard.totals.powerReportedBy', { count: powerReportedBy, online: onlineCount })
      : null;

  return (
    <Card className="grow justify-between">
      <Figure
        headline
        label={t('dashboard.totals.hashrate')}
        value={ifReported(headline.hashrateThs, format.hashrate)}
        footnote={headlineName}
      />
      <View className="flex-row flex-wrap justify-between gap-3 border-t border-rule pt-3">
        <Figure
          icon="flash-outline"
          label={t('dashboard.totals.power')}
          value={ifReported(totals.powerW, format.power)}
          footnote={powerNote}
        />
        <Figure
          icon="leaf-outline"
          label={t('dashboard.totals.efficiency')}
          value={efficiencyOf(headline) ?? '—'}
        />
        <Figure
          icon="pulse-outline"
          label={t('dashboard.totals.online')}
          value={`${onlineCount}/${totals.minerCount}`}
          tone={onlineCount < totals.minerCount ? 'caution' : 'text'}
        />
      </View>
      {others.map((other) => (
        <Figure
          key={other.algorithm}
          className="border-t border-rule pt-3"
          label={t('dashboard.totals.hashrateOf', { algorithm: nameOf(other) })}
          value={ifReported(other.hashrateThs, format.hashrate)}
          footnote={efficiencyOf(other)}
        />
      ))}
    </Card>
  );
}
