/** Shows the heat threshold, for all miners or for one, and opens its form. */
import { findRule, heatThresholdC } from '@pitlamp/core/alerts/rules';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThresholdForm } from '@/components/alerts/ThresholdForm';
import { RowGroup, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useFleet } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';
import { useLimits } from '@/hooks/useTier';

export function ThresholdSection({ miner }: { miner?: Miner }) {
  const { t } = useTranslation();
  const { temperature } = useFormat();
  const { alertTypes } = useLimits();
  const rules = useFleet((state) => state.rules);
  const [open, setOpen] = useState(false);
  const minerId = miner?.id ?? null;
  const origin = findRule(rules, 'over-temp', minerId)?.thresholdC ? 'own' : 'inherited';
  const footnote = miner?.heatThresholdC
    ? t('alerts.threshold.runsHot', { threshold: temperature(miner.heatThresholdC) })
    : undefined;

  return (
    <Section title={t('alerts.threshold.section')} footnote={footnote}>
      <RowGroup>
        <Row
          label={t('alerts.threshold.label')}
          hint={t(`alerts.threshold.${miner ? origin : 'forAll'}`)}
          value={temperature(heatThresholdC(rules, minerId))}
          locked={!alertTypes.includes('over-temp')}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet title={t('alerts.threshold.label')} open={open} onClose={() => setOpen(false)}>
        <ThresholdForm minerId={minerId} onSaved={() => setOpen(false)} />
      </Sheet>
    </Section>
  );
}
