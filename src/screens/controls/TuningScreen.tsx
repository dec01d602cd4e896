/** One miner's presets, and the trial of the one that was chosen. */
import type { Change, SettingsView } from '@pitlamp/core/control/control';
import { keysOf } from '@pitlamp/core/control/model';
import { currentTuning, type Preset } from '@pitlamp/core/control/presets';
import { isUnsettled } from '@pitlamp/core/control/trial/model';
import { tookHold } from '@pitlamp/core/control/writePath';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Card';
import { ChangeSheet } from '@/components/controls/ChangeSheet';
import { ReachNotice } from '@/components/controls/Notices';
import { ReadGate, type Gated } from '@/components/controls/ReadGate';
import { LockedState } from '@/components/EmptyState';
import { MinerGate } from '@/components/MinerGate';
import { Screen } from '@/components/Screen';
import { OwnPresets } from '@/components/tuning/OwnPresets';
import { PresetList } from '@/components/tuning/PresetList';
import { TrialCard } from '@/components/tuning/TrialCard';
import { useSettingsRead } from '@/hooks/useControl';
import { useFleet } from '@/hooks/useFleet';
import { useLimits } from '@/hooks/useTier';
import { useTrials } from '@/hooks/useTrials';
import type { ScreenProps } from '@/types/navigation';

function Tuning({ miner, view, read }: Gated<SettingsView>) {
  const { t } = useTranslation();
  const away = useFleet((state) => state.away);
  const isOnTrial = useTrials((all) => isUnsettled(all[miner.id]));
  const [change, setChange] = useState<Change | null>(null);
  const onTry =
    away || isOnTrial ? undefined : (preset: Preset) => setChange({ kind: 'trial', preset });
  const builtIn = view.presets.filter(({ label }) => 'grade' in label);
  const own = view.presets.filter(({ label }) => 'name' in label);
  const tuning = currentTuning(view);

  return (
    <Screen title={t('tuning.title')} subtitle={miner.name}>
      <ReachNotice read={read} />
      <TrialCard miner={miner} />
      <Section
        title={t('tuning.presets')}
        footnote={t(builtIn.length ? 'tuning.howItWorks' : 'tuning.noPresets')}
      >
        <PresetList presets={builtIn} current={view.current} onTry={onTry} />
      </Section>
      {keysOf(tuning).length > 0 && (
        <OwnPresets
          presets={own}
          current={view.current}
          model={miner.model}
          tuning={tuning}
          onTry={onTry}
          onEdited={read.reload}
        />
      )}
      <ChangeSheet
        miner={miner}
        change={change}
        onChange={setChange}
        onWritten={(written) => tookHold(written) && setChange(null)}
      />
    </Screen>
  );
}

export function TuningScreen({ route }: ScreenProps<'Tuning'>) {
  const { t } = useTranslation();
  const { minerId } = route.params;
  const { features } = useLimits();
  const read = useSettingsRead(minerId);
  return (
    <MinerGate minerId={minerId}>
      {(miner) =>
        features.includes('tuning') ? (
          <ReadGate
            title={t('tuning.title')}
            miner={miner}
            read={read}
            notice={<TrialCard miner={miner} />}
            content={Tuning}
          />
        ) : (
          <Screen title={t('tuning.title')} subtitle={miner.name}>
            <TrialCard miner={miner} />
            <LockedState title={t('tuning.lockedTitle')} body={t('tuning.lockedBody')} />
          </Screen>
        )
      }
    </MinerGate>
  );
}
