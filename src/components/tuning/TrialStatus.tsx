/** Where a trial stands: as a badge, and as its progress or the reason that it ended. */
import { timingOf, type Trial } from '@pitlamp/core/control/trial/model';
import { MINUTE_MS } from '@pitlamp/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type HealthTone } from '@/components/Badge';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

const TONES: Record<Trial['stage'], HealthTone> = {
  starting: 'muted',
  running: 'muted',
  reverting: 'danger',
  stuck: 'danger',
  kept: 'good',
  reverted: 'caution',
  'left-lower': 'caution',
};

export function TrialBadge({ stage }: Pick<Trial, 'stage'>) {
  const { t } = useTranslation();
  return <Badge tone={TONES[stage]} label={t(`tuning.trial.stage.${stage}`)} />;
}

export function TrialStatus({ trial: { stage, cause, tried, watchedMs } }: { trial: Trial }) {
  const { t } = useTranslation();
  if (stage !== 'running') {
    return (
      <View role="status" aria-live="polite">
        {cause && stage !== 'kept' && (
          <Text variant="strong">{t(`tuning.trial.cause.${cause}`)}</Text>
        )}
        <Text variant="caption" tone="muted">
          {t(`tuning.trial.stageBody.${stage}`)}
        </Text>
      </View>
    );
  }
  const { lengthMs } = timingOf(tried);
  return (
    <View className="gap-1.5">
      <ProgressBar label={t('tuning.trial.progress')} value={watchedMs / lengthMs} />
      <Text variant="caption" tone="muted">
        {t('tuning.trial.minutesLeft', { count: Math.ceil((lengthMs - watchedMs) / MINUTE_MS) })}
      </Text>
    </View>
  );
}
