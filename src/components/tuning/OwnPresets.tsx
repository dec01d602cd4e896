/** The user's presets for one model: try one, delete one, or save the miner's current tuning. */
import { zodResolver } from '@hookform/resolvers/zod';
import type { Tuning } from '@pitlamp/core/control/model';
import {
  addSavedPresets,
  MAX_PRESET_NAME_LENGTH,
  removeSavedPreset,
  savedPresetSchema,
} from '@pitlamp/core/control/savedPresets';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { ConfirmSheet } from '@/components/Sheet';
import { PresetList, type PresetListProps } from '@/components/tuning/PresetList';
import { useRuntime } from '@/hooks/useRuntime';
import { settingsLine } from '@/i18n/controlText';

const nameSchema = savedPresetSchema.pick({ name: true });

interface Props extends PresetListProps {
  model: string;
  tuning: Tuning;
  onEdited: () => unknown;
}

export function OwnPresets({ model, tuning, onEdited, ...list }: Props) {
  const { t } = useTranslation();
  const { db, services } = useRuntime();
  const [toDelete, setToDelete] = useState<string | null>(null);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(nameSchema, {
      error: () => t('tuning.own.invalid', { max: MAX_PRESET_NAME_LENGTH }),
    }),
    defaultValues: { name: '' },
  });
  const edit = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onSuccess: () => onEdited(),
  });

  const save = handleSubmit(({ name }) =>
    edit.mutate(async () => {
      const added = await addSavedPresets(db, [{ id: services.newId(), name, model, tuning }]);
      if (added) reset();
      else setError('name', { message: t('tuning.own.taken') });
    })
  );

  function remove(name: string) {
    setToDelete(null);
    edit.mutate(() => removeSavedPreset(db, model, name));
  }

  return (
    <Section title={t('tuning.own.title')} footnote={t('tuning.own.hint', { model })}>
      <PresetList {...list} onDelete={setToDelete} />
      {edit.isError && <Banner tone="danger" title={t('common.fleetFailure.storage')} />}
      <FormField
        control={control}
        name="name"
        label={t('tuning.own.name')}
        hint={settingsLine(tuning)}
        autoCapitalize="sentences"
        onSubmitEditing={() => save()}
      />
      <Button
        label={t('tuning.own.save')}
        variant="secondary"
        busy={edit.isPending}
        onPress={save}
      />
      <DiscardGuard when={formState.isDirty} />
      {toDelete !== null && (
        <ConfirmSheet
          open
          destructive
          title={t('tuning.own.deleteTitle', { name: toDelete })}
          body={t('tuning.own.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(toDelete)}
          onClose={() => setToDelete(null)}
        />
      )}
    </Section>
  );
}
