/** What premium adds, the store's plans, and buying, restoring and managing them. */
import { isWorthBuying, type Entitlement, type PlanId } from '@pitlamp/core/entitlement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/components/account/LegalLinks';
import { Perks } from '@/components/account/Perks';
import { BuyButton, PlanPicker } from '@/components/account/Plans';
import type { HealthTone } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useShop, type ShopOutcome } from '@/hooks/useShop';
import { useAccount } from '@/store/account';

const TONES: Record<ShopOutcome, HealthTone> = {
  bought: 'good',
  restored: 'good',
  nothing: 'muted',
  cancelled: 'muted',
  pending: 'caution',
  failed: 'danger',
  unavailable: 'danger',
};

function Outcome({ of, onRetry }: { of: ShopOutcome; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone={TONES[of]}
      title={t(`upgrade.outcome.${of}.title`)}
      body={t(`upgrade.outcome.${of}.body`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

function Headline({ source }: Pick<Entitlement, 'source'>) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Logo size={48} />
      <View className="flex-1">
        <Text variant="heading">
          {t(source === 'none' ? 'upgrade.headline' : 'upgrade.active')}
        </Text>
        <Text variant="caption" tone="muted">
          {t(source === 'none' ? 'upgrade.lead' : `upgrade.activePlan.${source}`)}
        </Text>
      </View>
    </View>
  );
}

export function UpgradeScreen() {
  const { t } = useTranslation();
  const source = useEntitlement()?.source ?? 'none';
  const subscription = useAccount((account) => account.subscription);
  const { plans, dealing } = useShop();
  const [wanted, setWanted] = useState<PlanId | null>(source === 'none' ? 'yearly' : null);

  const offered = (plans.data?.ok ? plans.data.value : []).filter(({ id }) =>
    isWorthBuying(id, source, subscription)
  );
  const plan = offered.find(({ id }) => id === wanted);
  const running = dealing.isPending ? dealing.variables.kind : null;
  const wasApproved = dealing.data === 'pending' && dealing.variables.planId === source;
  const outcome = wasApproved ? 'bought' : dealing.data;

  const footer = (outcome ?? plan) && (
    <>
      {outcome && <Outcome of={outcome} />}
      {plan && (
        <BuyButton
          plan={plan}
          busy={running === 'buy'}
          disabled={dealing.isPending}
          onPress={() => dealing.mutate({ kind: 'buy', planId: plan.id })}
        />
      )}
    </>
  );

  function choose(planId: PlanId) {
    dealing.reset();
    setWanted(planId);
  }

  return (
    <Screen title={t('upgrade.title')} footer={footer}>
      <Headline source={source} />
      {source === 'lifetime' && subscription && (
        <Banner
          tone="caution"
          title={t('upgrade.stillBilling.title')}
          body={t('upgrade.stillBilling.body')}
        />
      )}
      {subscription && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('upgrade.manage')}
          disabled={dealing.isPending}
          onPress={() => dealing.mutate({ kind: 'manage', planId: subscription })}
        />
      )}
      <Perks />
      {source !== 'lifetime' && (
        <Section title={t(source === 'none' ? 'upgrade.choose' : 'upgrade.change')}>
          {plans.isFetching && !plans.data?.ok && <Skeleton className="h-48" />}
          {!plans.isFetching && !plans.data?.ok && (
            <Outcome of="unavailable" onRetry={plans.refetch} />
          )}
          {offered.length > 0 && (
            <PlanPicker
              plans={offered}
              chosen={wanted}
              onChoose={choose}
              disabled={dealing.isPending}
            />
          )}
        </Section>
      )}
      <Button
        variant="secondary"
        label={t('upgrade.restore')}
        busy={running === 'restore'}
        disabled={dealing.isPending}
        onPress={() => dealing.mutate({ kind: 'restore' })}
      />
      <Text variant="small" tone="muted">
        {t('upgrade.renewal')}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
