/** One miner's settings and commands. */
import type { Change, SettingsView } from '@pitlamp/core/control/control';
import { isTunable } from '@pitlamp/core/control/presets';
import { tookHold } from '@pitlamp/core/control/writePath';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ChangeSheet } from '@/components/controls/ChangeSheet';
import { Commands } from '@/components/controls/Commands';
import { ReachNotice, RestartNotice } from '@/components/controls/Notices';
import { ReadGate, type Gated } from '@/components/controls/ReadGate';
import { ReviewBar } from '@/components/controls/ReviewBar';
import { SettingFields } from '@/components/controls/SettingFields';
import { TrialBanner } from '@/components/controls/TrialBanner';
import { DiscardGuard } from '@/components/DiscardGuard';
import { MinerGate } from '@/components/MinerGate';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useSettingsRead } from '@/hooks/useControl';
import { useFleet } from '@/hooks/useFleet';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { useLimits } from '@/hooks/useTier';
import type { ScreenProps } from '@/types/navigation';

function Links({ miner: { id: minerId, capabilities } }: { miner: Miner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { features } = useLimits();
  return (
    <RowGroup>
      {isTunable(capabilities) && (
        <Row
          icon="flask-outline"
          label={t('tuning.title')}
          locked={!features.includes('tuning')}
          onPress={() => navigation.navigate('Tuning', { minerId })}
        />
      )}
      <Row
        icon="time-outline"
        label={t('controls.log.title')}
        onPress={() => navigation.navigate('ChangeLog', { minerId })}
      />
    </RowGroup>
  );
}

function Controls({ miner, view, read }: Gated<SettingsView>) {
  const { t } = useTranslation();
  const away = useFleet((state) => state.away);
  const { form, change: settings, isReady, isEdited } = useSettingsForm(view);
  const [edits, setEdits] = useState<Change | null>(null);
  const [command, setCommand] = useState<Change | null>(null);
  const footer = Object.keys(view.offers).length > 0 && (
    <ReviewBar
      label={t('controls.review')}
      isEdited={isEdited}
      canReview={isReady && !away}
      onReview={() => setEdits({ kind: 'settings', settings })}
      onReset={() => form.reset()}
    />
  );

  return (
    <Screen
      title={t('controls.title')}
      subtitle={miner.name}
      footer={footer}
      onRefresh={away ? undefined : read.reload}
    >
      <ReachNotice read={read} />
      <RestartNotice minerId={miner.id} onRestart={() => setCommand({ kind: 'restart' })} />
      <TrialBanner minerId={miner.id} />
      <SettingFields form={form} sheet={view} disabled={away} />
      <Commands
        capabilities={miner.capabilities}
        paused={view.current.paused === true}
        disabled={away}
        onChange={setCommand}
      />
      <Links miner={miner} />
      <ChangeSheet
        miner={miner}
        change={edits}
        onChange={setEdits}
        onWritten={(written) => tookHold(written) && form.reset()}
      />
      <ChangeSheet miner={miner} change={command} onChange={setCommand} />
      <DiscardGuard when={isEdited} />
    </Screen>
  );
}

export function ControlsScreen({ route }: ScreenProps<'Controls'>) {
  const { t } = useTranslation();
  const { minerId } = route.params;
  const read = useSettingsRead(minerId);
  return (
    <MinerGate minerId={minerId}>
      {(miner) => (
        <ReadGate title={t('controls.title')} miner={miner} read={read} content={Controls} />
      )}
    </MinerGate>
  );
}
