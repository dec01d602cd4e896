/** One miner's alerts: its mute, its threshold, its own switches and its past events. */
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { AlertSwitches } from '@/components/alerts/AlertSwitches';
import { EventList } from '@/components/alerts/EventList';
import { MuteSection } from '@/components/alerts/MuteSection';
import { ThresholdSection } from '@/components/alerts/ThresholdSection';
import { Section } from '@/components/Card';
import { MinerGate } from '@/components/MinerGate';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFleet } from '@/hooks/useFleet';
import type { ScreenProps } from '@/types/navigation';

export function MinerAlertsScreen({ route }: ScreenProps<'MinerAlerts'>) {
  const { minerId } = route.params;
  const { t } = useTranslation();
  const events = useFleet(
    useShallow((state) => state.events.filter((one) => one.minerId === minerId))
  );
  const empty = (
    <Text variant="caption" tone="muted" className="px-4 pb-6">
      {t('alerts.events.noneForMiner')}
    </Text>
  );

  return (
    <MinerGate minerId={minerId}>
      {(miner) => (
        <Screen scroll={false} title={t('alerts.title')} subtitle={miner.name}>
          <EventList events={events} empty={empty}>
            <MuteSection miner={miner} />
            <ThresholdSection miner={miner} />
            <AlertSwitches minerId={minerId} />
            <Section title={t('alerts.events.section')} />
          </EventList>
        </Screen>
      )}
    </MinerGate>
  );
}
