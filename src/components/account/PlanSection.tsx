/** The tier in force, where it comes from, and how old that knowledge is. */
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useAge, useFormat } from '@/hooks/useFormat';
import { useUpgrade } from '@/hooks/useTier';

export function PlanSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const age = useAge();
  const upgrade = useUpgrade();
  const { tier = 'free', source = 'none', expiresAt, checkedAt } = useEntitlement() ?? {};
  return (
    <Section title={t('account.plan')}>
      <RowGroup>
        <Row label={t('account.tier')} value={t(`account.tiers.${tier}`)} />
        {source !== 'none' && (
          <Row label={t('account.purchase')} value={t(`upgrade.plans.${source}`)} />
        )}
        {!!expiresAt && <Row label={t('account.paidUntil')} value={format.date(expiresAt)} />}
        <Row
          label={t('account.lastChecked')}
          value={checkedAt ? age(checkedAt) : t('account.notChecked')}
        />
        <Row
          label={t(tier === 'free' ? 'account.upgrade' : 'account.managePlan')}
          onPress={upgrade}
        />
      </RowGroup>
    </Section>
  );
}
