/** The pairing form: its rules, and what became of the last try. */
import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_DIGITS, readHubUrl, readPairingCode } from '@pitlamp/core/hub/address';
import type { HubTrouble } from '@pitlamp/core/hub/line';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { PAIR_COMMAND } from '@/constants/hub';
import { useRuntime } from '@/hooks/useRuntime';
import { buzz } from '@/utils/haptics';
import { showToast } from '@/utils/toast';

function refuse(context: z.RefinementCtx, message: string) {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

const formSchema = z.object({
  url: z.string().transform((typed, context) => {
    const url = readHubUrl(typed);
    return url.ok ? url.value : refuse(context, t(`hub.pairing.urlProblem.${url.error}`));
  }),
  code: z
    .string()
    .transform(
      (typed, context) =>
        readPairingCode(typed) ??
        refuse(context, t('hub.pairing.codeProblem.malformed', { digits: CODE_DIGITS }))
    ),
});

export function usePairingForm() {
  const { hub } = useRuntime();
  const [failure, setFailure] = useState<HubTrouble | 'storage' | null>(null);
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { url: '', code: '' },
  });

  const submit = handleSubmit(async (invitation) => {
    Keyboard.dismiss();
    setFailure(null);
    const paired = await hub.pair(invitation);
    buzz(paired.ok ? 'success' : 'error');
    if (paired.ok) return showToast({ title: t('hub.pairing.done') });
    if (paired.error !== 'wrong-code' && paired.error !== 'no-code')
      return setFailure(paired.error);
    setError('code', {
      message: t(`hub.pairing.codeProblem.${paired.error}`, { command: PAIR_COMMAND }),
    });
  });

  return {
    control,
    failure,
    isDirty: formState.isDirty,
    isPairing: formState.isSubmitting,
    submit: () => submit(),
    fill: (name: 'url' | 'code', value: string) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: true }),
  };
}
