/** Edit Miner: its name, its address, the coin that it mines and its login. */
import { COINS, coinsFor } from '@pitlamp/core/coins/model';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup, Section } from '@/components/Card';
import { Chips } from '@/components/Choice';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { MinerGate } from '@/components/MinerGate';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useEditMinerForm } from '@/hooks/useEditMinerForm';
import type { ScreenProps } from '@/types/navigation';

function MinerEditor({ miner }: { miner: Miner }) {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, isUnsaved, failure, hasLogin, showsLogin, showLogin } =
    useEditMinerForm(miner);
  const { value: coin, onChange: setCoin } = useController({ control, name: 'coin' }).field;
  const field = { control, returnKeyType: 'done', onSubmitEditing: submit } as const;
  const coins = coinsFor(miner.algorithm).map((value) => ({ value, label: COINS[value].name }));

  return (
    <Screen
      title={t('addMiner.edit.title')}
      subtitle={miner.model}
      footer={
        <>
          {!!failure && <Banner tone="danger" title={failure} />}
          <Button
            label={t('common.save')}
            busy={isSubmitting}
            disabled={!isUnsaved}
            onPress={submit}
          />
        </>
      }
    >
      <FormField {...field} name="name" autoCapitalize="sentences" label={t('addMiner.name')} />
      <FormField
        {...field}
        name="address"
        keyboardType="numbers-and-punctuation"
        label={t('addMiner.address')}
        hint={t('addMiner.edit.addressHint')}
      />
      <Section title={t('addMiner.edit.coin')} footnote={t('addMiner.edit.coinHint')}>
        <Chips label={t('addMiner.edit.coin')} options={coins} value={coin} onChange={setCoin} />
      </Section>
      {hasLogin && !showsLogin && (
        <RowGroup>
          <Row
            icon="key-outline"
            label={t('addMiner.edit.login')}
            hint={t('addMiner.edit.loginNeed')}
            onPress={showLogin}
          />
        </RowGroup>
      )}
      {showsLogin && (
        <Section title={t('addMiner.edit.login')} footnote={t('addMiner.edit.loginHint')}>
          <FormField {...field} name="user" label={t('controls.login.user')} />
          <FormField
            {...field}
            secureTextEntry
            name="password"
            label={t('controls.login.password')}
          />
        </Section>
      )}
      <DiscardGuard when={isUnsaved} />
    </Screen>
  );
}

export function EditMinerScreen({ route }: ScreenProps<'EditMiner'>) {
  return (
    <MinerGate minerId={route.params.minerId}>{(miner) => <MinerEditor miner={miner} />}</MinerGate>
  );
}
