/** The fleet at a glance. Each algorithm has a hashrate of its own; watts add up over all. */
import { isDown } from '@pitlamp/core/fleet/health';
import { fleetTotals, type AlgorithmTotals } from '@pitlamp/core/fleet/totals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Figure } from '@/components/Tile';
import { useFleet } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';
import { factLine, ifReported } from '@/utils/ifReported';

export function TotalsCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = fleetTotals(useFleet((state) => state));
  const { headline, powerReportedBy, onlineCount } = totals;
  const hasOffline = useFleet(({ vitals }) => Object.values(vitals).some(isDown));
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
          tone={hasOffline ? 'caution' : 'text'}
        />
      </View>
      {others.map((other) => {
        const label = t('dashboard.totals.hashrateOf', { algorithm: nameOf(other) });
        const hashrate = ifReported(other.hashrateThs, format.hashrate) ?? t('common.notReported');
        return (
          <View
            key={label}
            role="group"
            aria-label={label}
            className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-rule pt-3"
          >
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text variant="mono">{factLine(hashrate, efficiencyOf(other))}</Text>
          </View>
        );
      })}
    </Card>
  );
}
