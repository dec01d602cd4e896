/** A switch for each type of alert, for all miners or for one. */
import { alertTypeSchema, type AlertType } from '@pitlamp/core/alerts/model';
import { findRule, isAlertOn } from '@pitlamp/core/alerts/rules';
import { useTranslation } from 'react-i18next';

import { ALERT_LOOKS } from '@/components/alerts/look';
import { RowGroup, Section } from '@/components/Card';
import { SwitchRow } from '@/components/Row';
import { useQuickEdit } from '@/hooks/useAlerts';
import { useFleet } from '@/hooks/useFleet';
import { useLimits } from '@/hooks/useTier';

export function AlertSwitches({ minerId }: { minerId: string | null }) {
  const { t } = useTranslation();
  const rules = useFleet((state) => state.rules);
  const { alertTypes } = useLimits();
  const edit = useQuickEdit();

  function switchTo(type: AlertType, enabled: boolean) {
    const thresholdC = findRule(rules, type, minerId)?.thresholdC ?? null;
    return edit((fleet) => fleet.saveRule({ type, minerId, enabled, thresholdC }));
  }

  return (
    <Section title={t('alerts.notifyOf')}>
      <RowGroup>
        {alertTypeSchema.options.map((type) => {
          const isOffForAll = minerId !== null && !isAlertOn(rules, type, null);
          return (
            <SwitchRow
              key={type}
              icon={ALERT_LOOKS[type].icon}
              label={t(`alerts.types.${type}.label`)}
              hint={isOffForAll ? t('alerts.offForAll') : t(`alerts.types.${type}.hint`)}
              value={isAlertOn(rules, type, minerId)}
              disabled={isOffForAll}
              locked={!alertTypes.includes(type)}
              onChange={(enabled) => switchTo(type, enabled)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
