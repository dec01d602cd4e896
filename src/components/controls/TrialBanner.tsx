/** Tells of trials that are running, that did not pass, or that have yet to be undone. */
import type { Trial } from '@pitlamp/core/control/trial/model';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/Banner';
import { useMiner } from '@/hooks/useFleet';
import { useRuntime } from '@/hooks/useRuntime';
import { useTrials } from '@/hooks/useTrials';

const TONES = { unsettled: 'danger', failed: 'caution', running: 'muted' } as const;
type Topic = keyof typeof TONES;

function topicOf({ stage, cause }: Trial): Topic | null {
  if (stage === 'starting' || stage === 'running') return 'running';
  if (stage === 'reverting' || stage === 'stuck') return 'unsettled';
  return stage === 'kept' || (stage === 'reverted' && cause === 'cancelled') ? null : 'failed';
}

interface Props {
  /** Left out, it tells of every miner. */
  minerId?: string;
}

function TopicBanner({ topic, minerId }: Props & { topic: Topic }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trials } = useRuntime().controls;
  const minerIds = useTrials(
    useShallow((all) =>
      Object.values(all)
        .filter((trial) => topicOf(trial) === topic && (!minerId || trial.minerId === minerId))
        .map((trial) => trial.minerId)
    )
  );
  const [firstId = ''] = minerIds;
  const name = useMiner(firstId)?.name;
  const cause = useTrials((all) => minerIds.length === 1 && all[firstId]?.cause);
  if (name === undefined) return null;

  const reason = cause ? t(`tuning.trial.cause.${cause}`) : undefined;
  return (
    <Banner
      tone={TONES[topic]}
      icon="flask-outline"
      title={t(`tuning.banner.${topic}`, { count: minerIds.length, name })}
      body={topic === 'running' ? t('tuning.keepOpen') : reason}
      action={{
        label: t('tuning.banner.see', { name }),
        onPress: () => navigation.navigate('Tuning', { minerId: firstId }),
      }}
      onDismiss={topic === 'failed' ? () => minerIds.map(trials.dismiss) : undefined}
    />
  );
}

export function TrialBanner({ minerId }: Props) {
  const topics: Topic[] = ['unsettled', 'failed', 'running'];
  return topics.map((topic) => <TopicBanner key={topic} topic={topic} minerId={minerId} />);
}
