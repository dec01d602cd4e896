/** Settings → Hub: pair with a hub, or see how the paired one is doing. */
import type { HubLink } from '@pitlamp/core/hub/link';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { LockedState } from '@/components/EmptyState';
import { Connection } from '@/components/hub/Connection';
import { PairedPhones } from '@/components/hub/PairedPhones';
import { PairingView } from '@/components/hub/PairingView';
import { UnpairButton } from '@/components/hub/UnpairButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useRuntime } from '@/hooks/useRuntime';
import { useHubStanding, useWatch } from '@/hooks/useWatch';
import { useHub } from '@/store/hub';

function PairedView({ link }: { link: HubLink }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hub } = useRuntime();
  const isWatching = useHubStanding().standing === 'watching';
  const isRelaying = useWatch(({ heard }) => !!heard?.status.relay);

  return (
    <Screen title={t('hub.title')} onRefresh={hub.consult}>
      <Connection url={link.url} />
      <RowGroup>
        <Row
          label={t('hub.remote.title')}
          hint={t('hub.remote.hint')}
          value={isWatching ? t(isRelaying ? 'hub.remote.on' : 'hub.remote.off') : undefined}
          onPress={() => navigation.navigate('RemoteAlerts')}
        />
      </RowGroup>
      {isWatching && <PairedPhones ownId={link.phoneId} />}
      <UnpairButton />
    </Screen>
  );
}

export function HubScreen() {
  const { t } = useTranslation();
  const link = useHub((hub) => hub.link);
  const { standing } = useHubStanding();
  if (link) return <PairedView link={link} />;
  if (standing !== 'locked') return <PairingView />;
  return (
    <Screen title={t('hub.title')}>
      <LockedState title={t('hub.pitch.title')} body={t('hub.pitch.body')} />
    </Screen>
  );
}
