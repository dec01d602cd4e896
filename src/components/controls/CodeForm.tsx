/** Asks for the one-time code that some miners want with a change. */
import { zodResolver } from '@hookform/resolvers/zod';
import { oneTimeCodeFormSchema } from '@pitlamp/core/control/settingsForm';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';

export function CodeForm({ onSubmit }: { onSubmit: (code: string) => unknown }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(oneTimeCodeFormSchema, { error: () => t('controls.code.invalid') }),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) => onSubmit(code));
  return (
    <>
      <FormField
        control={control}
        name="code"
        label={t('controls.code.label')}
        hint={t('controls.code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('controls.code.submit')} onPress={submit} />
    </>
  );
}
