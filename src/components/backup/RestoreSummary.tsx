/** What a backup would add, and what becomes of each miner in it. */
import type { MinerFate, RestorePreview } from '@pitlamp/core/backup/restore';
import { TIERS } from '@pitlamp/core/tiers';
import { useTranslation } from 'react-i18next';

import { Badge, type HealthTone } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { RowGroup, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useLimits, useUpgrade } from '@/hooks/useTier';

const TONES: Record<MinerFate, HealthTone> = { new: 'good', known: 'muted', 'left-out': 'caution' };

function NoRoomBanner({ count }: { count: number }) {
  const { t } = useTranslation();
  const upgrade = { label: t('common.seePremium'), onPress: useUpgrade() };
  const premiumHasMore = useLimits().maxMiners < TIERS.premium.maxMiners;
  return (
    <Banner
      tone="caution"
      title={t('backup.preview.noRoom', { count })}
      body={t('backup.preview.noRoomBody')}
      action={premiumHasMore ? upgrade : undefined}
    />
  );
}

export function RestoreTotals({ miners, poolCount, ruleCount, presetCount }: RestorePreview) {
  const { t } = useTranslation();
  const format = useFormat();
  const countOf = (wanted: MinerFate) => miners.filter(({ fate }) => fate === wanted).length;
  return (
    <>
      {countOf('left-out') > 0 && <NoRoomBanner count={countOf('left-out')} />}
      <Section title={t('backup.preview.adds')} footnote={t('backup.preview.passwords')}>
        <RowGroup>
          <Row label={t('backup.preview.miners')} value={format.count(countOf('new'))} />
          <Row label={t('backup.preview.pools')} value={format.count(poolCount)} />
          <Row label={t('backup.preview.rules')} value={format.count(ruleCount)} />
          <Row label={t('backup.preview.presets')} value={format.count(presetCount)} />
        </RowGroup>
      </Section>
    </>
  );
}

export function RestoreMiners({ miners }: RestorePreview) {
  const { t } = useTranslation();
  if (!miners.length) return null;
  return (
    <Section title={t('backup.preview.inFile')}>
      <RowGroup>
        {miners.map(({ name, model, fate }, index) => (
          <Row
            key={index}
            label={name}
            hint={model}
            accessory={<Badge tone={TONES[fate]} label={t(`backup.preview.fate.${fate}`)} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
