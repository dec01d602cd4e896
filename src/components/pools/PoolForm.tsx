/** Adds or edits one pool. Saving only changes the list; nothing goes to the miner yet. */
import { zodResolver } from '@hookform/resolvers/zod';
import { originOf, type PoolDraft, type PoolsView } from '@pitlamp/core/control/poolDrafts';
import { poolFormSchema } from '@pitlamp/core/control/poolRules';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { poolProblemText } from '@/i18n/controlText';

interface Props {
  draft: PoolDraft;
  view: PoolsView;
  needsPassword: boolean;
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (draft: PoolDraft) => void;
  onRemove?: () => void;
  onCancel: () => void;
}

export function PoolForm({
  draft,
  view,
  needsPassword,
  onDirtyChange,
  onSave,
  onRemove,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const schema = poolFormSchema(
    { rules: view.rules, origin: originOf(draft, view), needsPassword },
    poolProblemText
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { url: draft.url, worker: draft.worker, password: draft.password ?? '' },
    mode: 'all',
  });
  const { isDirty, isValid } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const hasOwnPassword = draft.fromSlot !== null || draft.password === null;
  const save = handleSubmit(({ password, ...fields }) =>
    onSave({
      ...fields,
      fromSlot: draft.fromSlot,
      password: password || (hasOwnPassword ? null : ''),
    })
  );
  const passwordHint = hasOwnPassword ? 'kept' : 'optional';

  return (
    <View className="gap-4">
      <FormField
        control={control}
        name="url"
        label={t('pools.field.url')}
        hint={t('pools.urlHint')}
        inputMode="url"
      />
      <FormField
        control={control}
        name="worker"
        label={t('pools.field.worker')}
        hint={t('pools.workerHint')}
      />
      <FormField
        secureTextEntry
        control={control}
        name="password"
        label={t('pools.field.password')}
        hint={t(`pools.passwordHint.${needsPassword ? 'needed' : passwordHint}`)}
        autoComplete="off"
      />
      <View className="flex-row gap-2">
        <Button
          label={t('common.cancel')}
          variant="secondary"
          className="flex-1"
          onPress={onCancel}
        />
        <Button label={t('common.save')} className="flex-1" disabled={!isValid} onPress={save} />
      </View>
      {onRemove && (
        <Button
          label={t('pools.remove')}
          variant="danger"
          icon="trash-outline"
          onPress={onRemove}
        />
      )}
    </View>
  );
}
