/** The top of Miner Detail: how the miner is doing, and why if it is not well. */
import type { MinerFailure } from '@pitlamp/core/firmware/failure';
import type { Miner, Vitals } from '@pitlamp/core/fleet/model';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { AwayBanner } from '@/components/miners/AwayBanner';
import { HealthBadges } from '@/components/miners/HealthBadges';
import { Text } from '@/components/Text';
import { useFleet } from '@/hooks/useFleet';
import { useAge } from '@/hooks/useFormat';
import { useMinerHealth } from '@/hooks/useMinerHealth';
import { useLimits } from '@/hooks/useTier';
import { minerFailureText } from '@/i18n/failures';
import { loginMayHelp } from '@/utils/loginMayHelp';

const ADVICE: Partial<Record<MinerFailure['reason'], 'silent' | 'maybeReflashed'>> = {
  timeout: 'silent',
  unreachable: 'silent',
  'not-a-miner': 'maybeReflashed',
};

function Cause({ miner, vitals: { locked, failure, details } }: { miner: Miner; vitals: Vitals }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { maxMiners } = useLimits();
  const away = useFleet((state) => state.away);

  if (locked) {
    return (
      <Banner
        icon="lock-closed-outline"
        title={t('detail.locked.title')}
        body={t('detail.locked.body', { max: maxMiners })}
        action={{ label: t('common.seePremium'), onPress: () => navigate('Upgrade') }}
      />
    );
  }
  if (away) return <AwayBanner />;
  if (failure) {
    const enterLogin = {
      label: t('detail.changeLogin'),
      onPress: () => navigate('EditMiner', { minerId: miner.id }),
    };
    const advice = ADVICE[failure.reason];
    const cause = minerFailureText(failure);
    return (
      <Banner
        tone="caution"
        title={t('detail.pollFailed')}
        body={advice ? t(`detail.${advice}`, { cause }) : cause}
        action={loginMayHelp(failure) ? enterLogin : undefined}
      />
    );
  }
  return (
    details?.idleCause && (
      <Banner
        tone="caution"
        title={t(`detail.idle.${details.idleCause}`)}
        body={details.faultText ?? undefined}
      />
    )
  );
}

export function MinerStatus({ miner }: { miner: Miner }) {
  const { t } = useTranslation();
  const age = useAge();
  const { vitals, health } = useMinerHealth(miner);
  const badgesSayIt = vitals.locked || vitals.restarting || vitals.status === 'offline';
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-1">
        {!badgesSayIt && (
          <Badge
            tone={vitals.status === 'online' ? 'good' : 'muted'}
            label={t(`dashboard.status.${vitals.status}`)}
          />
        )}
        <HealthBadges badges={health.badges} />
        {vitals.lastSeenAt !== null && (
          <Text variant="caption" tone="muted" className="grow text-right">
            {t('detail.updated', { age: age(vitals.lastSeenAt) })}
          </Text>
        )}
      </View>
      <Cause miner={miner} vitals={vitals} />
    </View>
  );
}
