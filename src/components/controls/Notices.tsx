/** The banners atop a control screen. */
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAwaitsRestart, type MinerRead } from '@/hooks/useControl';
import { useFleet } from '@/hooks/useFleet';
import { obstacleText } from '@/i18n/controlText';

/** Why controls are disabled, or why what they show may be out of date. */
export function ReachNotice({ read }: { read?: MinerRead<unknown> }) {
  const { t } = useTranslation();
  const away = useFleet((state) => state.away);
  if (away) {
    return (
      <Banner
        tone="caution"
        icon="cloud-offline-outline"
        title={t('controls.gate.awayTitle')}
        body={t('controls.gate.awayBody')}
      />
    );
  }
  if (!read?.obstacle || read.isReading) return null;
  return (
    <Banner
      tone="danger"
      title={t('controls.gate.failedTitle')}
      body={obstacleText(read.obstacle)}
      action={{ label: t('common.retry'), onPress: read.reload }}
    />
  );
}

export function RestartNotice({ minerId, onRestart }: { minerId: string; onRestart: () => void }) {
  const { t } = useTranslation();
  const awaitsRestart = useAwaitsRestart(minerId);
  const canRestart = useFleet(({ away, vitals }) => !away && !vitals[minerId]?.restarting);
  if (!awaitsRestart) return null;
  const action = canRestart ? { label: t('controls.restartNow'), onPress: onRestart } : undefined;
  return (
    <Banner tone="caution" icon="refresh" title={t('controls.awaitsRestart')} action={action} />
  );
}
