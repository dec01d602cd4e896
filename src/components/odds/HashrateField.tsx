/** The hashrate to work the odds out for: the fleet's own, until the user types another. */
import {
  asTyped,
  HASHRATE_UNITS,
  readHashrate,
  unitInForce,
  withUnit,
  type TypedHashrate,
} from '@pitlamp/core/odds/typedHashrate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Segmented } from '@/components/Choice';
import { Field } from '@/components/Field';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  algorithmName: string;
  fleetThs: number | null;
  typed: TypedHashrate | undefined;
  onChange: (typed: TypedHashrate | undefined) => void;
}

const BLANK: TypedHashrate = { text: '', unit: 'TH/s' };

export function HashrateField({ algorithmName, fleetThs, typed, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  // A poll must not change the text under the caret.
  const [held, setHeld] = useState<TypedHashrate>();
  const shown = typed ?? held ?? (fleetThs ? asTyped(fleetThs, format.plain) : BLANK);
  const read = readHashrate(shown, format.locale);
  const hint = t(fleetThs ? 'odds.fleetTotal' : 'odds.noFleetTotal', { algorithm: algorithmName });

  function followFleet() {
    setHeld(undefined);
    onChange(undefined);
  }

  return (
    <View className="gap-2">
      <Field
        label={t('odds.hashrate')}
        inputMode="decimal"
        value={shown.text}
        unit={unitInForce(shown)}
        hint={typed ? undefined : hint}
        error={read.ok || read.error === 'empty' ? undefined : t(`odds.problems.${read.error}`)}
        onFocus={() => setHeld(shown)}
        onBlur={() => setHeld(undefined)}
        onChangeText={(text) => onChange({ ...shown, text })}
      />
      <Segmented
        label={t('odds.unit')}
        options={HASHRATE_UNITS.map((unit) => ({ value: unit, label: unit }))}
        value={unitInForce(shown)}
        onChange={(unit) => onChange(withUnit(shown, unit))}
      />
      {typed && !!fleetThs && (
        <Button
          variant="bare"
          icon="arrow-undo-outline"
          label={t('odds.useFleetTotal', { hashrate: format.hashrate(fleetThs) })}
          onPress={followFleet}
        />
      )}
    </View>
  );
}
