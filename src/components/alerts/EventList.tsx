/** Past events, newest first. Each opens its miner. */
import type { AlertEvent } from '@pitlamp/core/alerts/model';
import type { AlertText } from '@pitlamp/core/alerts/wording';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { lookOf } from '@/components/alerts/look';
import { Badge, HEALTH_COLORS } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ROW_FRAME } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAlertWording, useOpenAlert } from '@/hooks/useAlerts';
import { useMiner } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';

function EventRow({ event, title, body }: AlertText & { event: AlertEvent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenAlert();
  const miner = useMiner(event.minerId);
  const look = lookOf(event);
  const content = (
    <>
      <View className={`self-start rounded-full p-2 ${HEALTH_COLORS[look.tone].tint}`}>
        <Icon name={look.icon} tone={look.tone} size={18} />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {body}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="small" tone="muted">
            {format.dateTime(event.occurredAt)}
          </Text>
          {event.silent && <Badge label={t('alerts.events.silent')} />}
          {!event.silent && !event.delivered && (
            <Badge tone="caution" label={t('alerts.events.undelivered')} />
          )}
        </View>
      </View>
    </>
  );
  if (!miner) return <View className={ROW_FRAME}>{content}</View>;
  return (
    <Touchable className={ROW_FRAME} onPress={() => open(miner.id)}>
      {content}
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

interface Props extends PropsWithChildren {
  events: AlertEvent[];
  empty: ReactElement;
}

/** Its children scroll above the first event. */
export function EventList({ events, empty, children }: Props) {
  const word = useAlertWording();
  return (
    <FlatList
      data={events}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<View className="gap-5 px-4 pb-3 pt-4">{children}</View>}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <View className="px-4 pb-2">
          <RowGroup>
            <EventRow event={item} {...word([item])} />
          </RowGroup>
        </View>
      )}
    />
  );
}
