/** The Alerts tab: what has happened, and what the user wants to hear of. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertSwitches } from '@/components/alerts/AlertSwitches';
import { EventList } from '@/components/alerts/EventList';
import { MinerExceptions } from '@/components/alerts/MinerExceptions';
import { PermissionBanner, TestNotificationButton } from '@/components/alerts/Permission';
import { ThresholdSection } from '@/components/alerts/ThresholdSection';
import { Segmented } from '@/components/Choice';
import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFleet } from '@/hooks/useFleet';

const VIEWS = ['events', 'rules'] as const;

export function AlertsScreen() {
  const { t } = useTranslation();
  const events = useFleet((state) => state.events);
  const [view, setView] = useState<(typeof VIEWS)[number]>('events');
  const options = VIEWS.map((value) => ({ value, label: t(`alerts.view.${value}`) }));
  const head = (
    <>
      <Segmented label={t('alerts.view.label')} options={options} value={view} onChange={setView} />
      <PermissionBanner />
    </>
  );
  const empty = (
    <EmptyState
      icon="notifications-outline"
      title={t('alerts.events.emptyTitle')}
      body={t('alerts.events.emptyBody')}
      action={{ label: t('alerts.events.chooseRules'), onPress: () => setView('rules') }}
    />
  );

  return (
    <Screen tab scroll={false} title={t('alerts.title')}>
      {view === 'events' ? (
        <EventList events={events} empty={empty}>
          {head}
        </EventList>
      ) : (
        <ScreenBody>
          {head}
          <AlertSwitches minerId={null} />
          <ThresholdSection />
          <MinerExceptions />
          <TestNotificationButton />
          <Text variant="caption" tone="muted">
            {t('alerts.timing')}
          </Text>
        </ScreenBody>
      )}
    </Screen>
  );
}
