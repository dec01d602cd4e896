/** The second step of signing in: the code from the mail. */
import { zodResolver } from '@hookform/resolvers/zod';
import { signInCodeSchema } from '@pitlamp/core/contracts/account';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { backendFailureText } from '@/i18n/backendFailures';
import { useLocale } from '@/i18n/locale';

const formSchema = z.object({ code: signInCodeSchema });

interface Props {
  email: string;
  onSignedIn: () => void;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onSignedIn, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const language = useLocale((locale) => locale.language);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(formSchema, { error: () => t('account.signIn.badCode') }),
  });
  const resend = useMutation({
    mutationFn: () => account.requestCode(email, language),
    onSuccess: (sent) => sent.ok && reset(),
  });

  const submit = handleSubmit(async ({ code }) => {
    const outcome = await account.signIn(email, code);
    if (outcome.ok) onSignedIn();
    else setError('code', { message: backendFailureText(outcome.error) });
  });

  return (
    <>
      <Text tone="muted">{t('account.signIn.sent', { email })}</Text>
      <FormField
        control={control}
        name="code"
        label={t('account.signIn.code')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        enterKeyHint="go"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      {resend.data?.ok && <Banner tone="good" title={t('account.signIn.resent')} />}
      {resend.data?.ok === false && (
        <Banner tone="danger" title={backendFailureText(resend.data.error)} />
      )}
      <View className="gap-2">
        <Button label={t('account.signIn.title')} busy={formState.isSubmitting} onPress={submit} />
        <Button
          variant="secondary"
          label={t('account.signIn.resend')}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button variant="bare" label={t('account.signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
