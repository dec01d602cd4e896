/** When the backend last heard the hub, or the way to connect the two. */
import type { RemoteAlerts } from '@pitlamp/core/contracts/relay';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { useAge, useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/hooks/useRuntime';
import { useWatch } from '@/hooks/useWatch';
import { useAccount } from '@/store/account';
import { useHub } from '@/store/hub';

type PairingRecord = NonNullable<RemoteAlerts['hub']>;

const TONES = { reachable: 'good', unreachable: 'danger', waiting: 'muted' } as const;

function reachOf({ unreachable, lastHeardAt }: PairingRecord) {
  if (unreachable) return 'unreachable';
  return lastHeardAt ? 'reachable' : 'waiting';
}

function Connect({ obstacle }: { obstacle: 'free' | 'otherAccount' | 'otherHub' }) {
  const { t } = useTranslation();
  const { hub } = useRuntime();
  const connecting = useMutation({ mutationFn: () => hub.connectRemoteAlerts() });
  return (
    <Section title={t('hub.remote.home.section')}>
      <Banner
        tone="caution"
        title={t('hub.remote.connect.title')}
        body={t(`hub.remote.connect.${obstacle}`)}
      />
      <Button
        label={t('hub.remote.connect.action')}
        busy={connecting.isPending}
        onPress={connecting.mutate}
      />
      {connecting.data === false && <Banner tone="danger" title={t('hub.remote.connect.failed')} />}
    </Section>
  );
}

export function HomeStatus({ record }: { record: PairingRecord | null }) {
  const { t } = useTranslation();
  const [age, format] = [useAge(), useFormat()];
  const email = useAccount((account) => account.email);
  const hubId = useHub(({ link }) => link?.hubId);
  const relay = useWatch(({ heard }) => heard?.status.relay);

  if (relay && relay.email !== email) return <Connect obstacle="otherAccount" />;
  if (record && hubId && record.hubId !== hubId) return <Connect obstacle="otherHub" />;
  if (!record || relay === null) return <Connect obstacle="free" />;

  const reach = reachOf(record);
  return (
    <Section title={t('hub.remote.home.section')} footnote={t('hub.remote.home.footnote')}>
      <RowGroup>
        <Row
          label={t('hub.state.status')}
          accessory={<Badge tone={TONES[reach]} label={t(`hub.remote.home.${reach}`)} />}
        />
        <Row
          label={t('hub.remote.home.lastHeard')}
          value={
            record.lastHeardAt ? age(Date.parse(record.lastHeardAt)) : t('hub.remote.home.never')
          }
        />
        {!!relay?.queuedCount && (
          <Row label={t('hub.remote.home.queued')} value={format.count(relay.queuedCount)} />
        )}
      </RowGroup>
    </Section>
  );
}
