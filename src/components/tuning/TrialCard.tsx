/** A miner's latest trial, with the ways to end it. */
import { isUnsettled } from '@pitlamp/core/control/trial/model';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { KeepOpenNote } from '@/components/controls/Cautions';
import { Text } from '@/components/Text';
import { TrialFigures } from '@/components/tuning/TrialFigures';
import { TrialBadge, TrialStatus } from '@/components/tuning/TrialStatus';
import { useRuntime } from '@/hooks/useRuntime';
import { useTrials } from '@/hooks/useTrials';
import { presetName } from '@/i18n/controlText';

export function TrialCard({ miner }: { miner: Miner }) {
  const { t } = useTranslation();
  const { trials } = useRuntime().controls;
  const trial = useTrials((all) => all[miner.id]);
  const ending = useMutation({ mutationFn: (way: 'keep' | 'goBack') => trials[way](miner.id) });
  if (!trial) return null;

  return (
    <Card>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="heading" className="shrink">
          {t('tuning.trial.title', { preset: presetName(trial.label) })}
        </Text>
        <TrialBadge stage={trial.stage} />
      </View>
      <TrialStatus trial={trial} />
      <TrialFigures trial={trial} algorithm={miner.algorithm} />
      {trial.stage === 'running' && <KeepOpenNote />}
      {isUnsettled(trial) ? (
        <View className="flex-row gap-2">
          {(['keep', 'goBack'] as const).map((way) => (
            <Button
              key={way}
              label={t(`tuning.trial.${way}`)}
              variant="secondary"
              className="grow"
              busy={ending.isPending && ending.variables === way}
              disabled={ending.isPending}
              onPress={() => ending.mutate(way)}
            />
          ))}
        </View>
      ) : (
        <Button
          label={t('common.dismiss')}
          variant="secondary"
          onPress={() => trials.dismiss(miner.id)}
        />
      )}
    </Card>
  );
}
