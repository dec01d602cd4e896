/** The phones that may use the hub, and the way to shut one out. */
import { hubAccessApi, type PairedPhone } from '@pitlamp/core/contracts/hub';
import { SECOND_MS } from '@pitlamp/core/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { RowGroup, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { ConfirmSheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { PAIR_COMMAND } from '@/constants/hub';
import { useAge, useFormat } from '@/hooks/useFormat';
import { answerOf } from '@/hooks/useRemoteAlerts';
import { useRuntime } from '@/hooks/useRuntime';

function PhoneRow({ phone, onRemove }: { phone: PairedPhone; onRemove?: () => void }) {
  const { t } = useTranslation();
  const [age, format] = [useAge(), useFormat()];
  const { name, pairedAt, lastSeenAt } = phone;
  return onRemove ? (
    <Row
      label={name}
      hint={t('hub.phones.lastSeen', { age: age(lastSeenAt) })}
      accessory={
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('hub.phones.remove', { name })}
          onPress={onRemove}
        />
      }
    />
  ) : (
    <Row
      label={name}
      hint={t('hub.phones.pairedOn', { date: format.date(pairedAt) })}
      accessory={<Badge label={t('hub.phones.thisPhone')} />}
    />
  );
}

export function PairedPhones({ ownId }: { ownId: string }) {
  const { t } = useTranslation();
  const { hub } = useRuntime();
  const [leaving, setLeaving] = useState<PairedPhone | null>(null);
  const phones = useQuery({
    queryKey: ['hub-phones', ownId],
    queryFn: () => answerOf(hub.call(hubAccessApi.listPhones, {})),
    refetchInterval: 10 * SECOND_MS,
  });
  const removal = useMutation({
    mutationFn: (id: string) => answerOf(hub.call(hubAccessApi.revokePhone, { params: { id } })),
    onSuccess: () => phones.refetch().then(() => setLeaving(null)),
  });

  function askAbout(phone: PairedPhone) {
    removal.reset();
    setLeaving(phone);
  }

  return (
    <Section
      title={t('hub.phones.section')}
      footnote={t('hub.phones.footnote', { command: PAIR_COMMAND })}
    >
      {phones.isPending && <Skeleton className="h-16" />}
      {phones.isError && (
        <Banner
          tone="danger"
          title={t('hub.phones.loadFailed')}
          action={{ label: t('common.retry'), onPress: phones.refetch }}
        />
      )}
      {phones.data && (
        <RowGroup>
          {phones.data.map((phone) => (
            <PhoneRow
              key={phone.id}
              phone={phone}
              onRemove={phone.id === ownId ? undefined : () => askAbout(phone)}
            />
          ))}
        </RowGroup>
      )}
      <ConfirmSheet
        destructive
        open={leaving !== null}
        title={t('hub.phones.removeTitle', { name: leaving?.name ?? '' })}
        body={t('hub.phones.removeBody')}
        confirmLabel={t('hub.phones.removeConfirm')}
        busy={removal.isPending}
        onConfirm={() => leaving && removal.mutate(leaving.id)}
        onClose={() => setLeaving(null)}
      >
        {removal.isError && <Banner tone="danger" title={t('hub.phones.removeFailed')} />}
      </ConfirmSheet>
    </Section>
  );
}
