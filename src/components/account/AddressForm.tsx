/** The first step of signing in: the address that a code is mailed to. */
import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@pitlamp/core/contracts/account';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { backendFailureText } from '@/i18n/backendFailures';
import { useLocale } from '@/i18n/locale';

const formSchema = z.object({ email: emailSchema });

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function AddressForm({ email: lastEmail, onSent }: Props) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const language = useLocale((locale) => locale.language);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: lastEmail },
    resolver: zodResolver(formSchema, { error: () => t('account.signIn.badEmail') }),
  });

  const submit = handleSubmit(async ({ email }) => {
    const sent = await account.requestCode(email, language);
    if (sent.ok) onSent(email);
    else setError('email', { message: backendFailureText(sent.error) });
  });

  return (
    <>
      <Text tone="muted">{t('account.signIn.lead')}</Text>
      <FormField
        control={control}
        name="email"
        label={t('account.signIn.email')}
        autoFocus
        autoComplete="email"
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      <Button label={t('account.signIn.send')} busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
