/** Mutes one miner for a while. */
import { isMuted } from '@pitlamp/core/alerts/rules';
import type { Miner } from '@pitlamp/core/fleet/model';
import { DAY_MS, HOUR_MS } from '@pitlamp/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { useQuickEdit } from '@/hooks/useAlerts';
import { useFormat, useNow } from '@/hooks/useFormat';
import { useRuntime } from '@/hooks/useRuntime';

const SPANS_MS = [HOUR_MS, 8 * HOUR_MS, DAY_MS, 7 * DAY_MS];

/** Words a miner's mute, or gives nothing if it has none. */
export function useMuteWords() {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const now = useNow();
  return (miner: Miner) =>
    isMuted(miner, now)
      ? t('alerts.mute.until', { time: dateTime(miner.mutedUntil ?? now) })
      : undefined;
}

export function MuteSection({ miner }: { miner: Miner }) {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const edit = useQuickEdit();
  const muted = useMuteWords()(miner);
  const muteUntil = (mutedUntil: number | null) =>
    edit((fleet) => fleet.editMiner(miner.id, { mutedUntil }));
  const wordSpan = (spanMs: number) =>
    spanMs < DAY_MS
      ? t('alerts.mute.hours', { count: spanMs / HOUR_MS })
      : t('alerts.mute.days', { count: spanMs / DAY_MS });

  return (
    <Section title={t('alerts.mute.section')} footnote={t('alerts.mute.note')}>
      {muted ? (
        <Banner
          icon="notifications-off-outline"
          title={muted}
          action={{ label: t('alerts.mute.end'), onPress: () => muteUntil(null) }}
        />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {SPANS_MS.map((spanMs) => (
            <Button
              key={spanMs}
              variant="secondary"
              className="grow basis-2/5"
              label={wordSpan(spanMs)}
              aria-label={t('alerts.mute.action', { span: wordSpan(spanMs) })}
              onPress={() => muteUntil(clock.now() + spanMs)}
            />
          ))}
        </View>
      )}
    </Section>
  );
}
