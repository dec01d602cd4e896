/** One miner's part in a change to many: what it will get, and then how that ended. */
import type { Change } from '@pitlamp/core/control/control';
import { isTurnedAway, type Written } from '@pitlamp/core/control/writePath';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Cautions } from '@/components/controls/Cautions';
import { ChangeSheet } from '@/components/controls/ChangeSheet';
import { ChangeSummary } from '@/components/controls/ChangeSummary';
import { OutcomeBadge, OutcomeNote } from '@/components/controls/Outcome';
import { Text } from '@/components/Text';
import { TrialBadge, TrialStatus } from '@/components/tuning/TrialStatus';
import type { BulkRow } from '@/hooks/useBulkRun';
import { useTrials } from '@/hooks/useTrials';

interface Props extends BulkRow {
  isSent: boolean;
  onWritten: (minerId: string, written: Written) => void;
}

export const BulkRowCard = memo(function BulkRowCard({
  miner,
  prepared,
  written,
  isSent,
  onWritten,
}: Props) {
  const { t } = useTranslation();
  const [alone, setAlone] = useState<Change | null>(null);
  const plan = prepared?.ok ? prepared.value : null;
  const trial = useTrials((all) =>
    plan?.change.kind === 'trial' && written?.ok ? all[miner.id] : undefined
  );

  function badge() {
    if (trial) return <TrialBadge stage={trial.stage} />;
    if (written) return <OutcomeBadge written={written} />;
    if (!plan) return <Badge label={t(prepared ? 'controls.bulk.skipped' : 'common.loading')} />;
    return isSent && <Badge label={t('controls.bulk.sending')} />;
  }

  return (
    <Card role="group" aria-label={miner.name}>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="strong" className="shrink">
          {miner.name}
        </Text>
        {badge()}
      </View>
      {prepared?.ok === false && <OutcomeNote written={prepared} />}
      {plan && !isSent && (
        <>
          <ChangeSummary summary={plan.summary} />
          <Cautions cautions={plan.cautions} />
        </>
      )}
      {written && <OutcomeNote written={written} />}
      {trial && <TrialStatus trial={trial} />}
      {plan && written?.ok === false && isTurnedAway(written.error) && (
        <Button
          label={t('controls.bulk.finish')}
          aria-label={t('controls.bulk.finishFor', { name: miner.name })}
          variant="secondary"
          onPress={() => setAlone(plan.change)}
        />
      )}
      <ChangeSheet
        miner={miner}
        change={alone}
        onChange={setAlone}
        onWritten={(result) => onWritten(miner.id, result)}
      />
    </Card>
  );
});
