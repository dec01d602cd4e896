/** How the paired hub is doing. */
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { RowGroup, Section } from '@/components/Card';
import { AddressRow } from '@/components/hub/AddressRow';
import { TroubleBanner } from '@/components/hub/TroubleBanner';
import { Row } from '@/components/Row';
import { useAge, useFormat } from '@/hooks/useFormat';
import { useUpgrade } from '@/hooks/useTier';
import { useHubStanding, useWatch } from '@/hooks/useWatch';

export function Connection({ url }: { url: string }) {
  const { t } = useTranslation();
  const [age, format, upgrade] = [useAge(), useFormat(), useUpgrade()];
  const { trouble, heard } = useWatch((watch) => watch);
  const { standing, tone } = useHubStanding();
  const status = standing === 'watching' ? heard?.status : undefined;

  return (
    <>
      {trouble && <TroubleBanner trouble={trouble} />}
      {standing === 'locked' && (
        <Banner
          tone="caution"
          icon="lock-closed-outline"
          title={t('hub.state.lockedTitle')}
          body={t('hub.state.lockedBody')}
          action={{ label: t('common.seePremium'), onPress: upgrade }}
        />
      )}
      {status?.storageFailed && (
        <Banner
          tone="danger"
          title={t('hub.state.storageTitle')}
          body={t('hub.state.storageBody')}
        />
      )}
      <Section
        title={t('hub.state.section')}
        footnote={trouble ? t('hub.state.standingIn') : undefined}
      >
        <RowGroup>
          <Row
            label={t('hub.state.status')}
            accessory={<Badge tone={tone} label={t(`hub.state.${standing}`)} />}
          />
          <AddressRow url={url} />
          {heard && <Row label={t('hub.state.lastAnswer')} value={age(heard.at)} />}
          {status && <Row label={t('hub.state.uptime')} value={format.uptime(status.uptimeS)} />}
        </RowGroup>
      </Section>
    </>
  );
}
