/** The hub's address, which can be changed without pairing again: for a VPN, or a new lease. */
import { readHubUrl } from '@pitlamp/core/hub/address';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useRuntime } from '@/hooks/useRuntime';

export function AddressRow({ url }: { url: string }) {
  const { t } = useTranslation();
  const { hub } = useRuntime();
  const [isOpen, setOpen] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({ values: { url } });

  const save = handleSubmit(async (typed) => {
    const next = readHubUrl(typed.url);
    if (!next.ok) return setError('url', { message: t(`hub.pairing.urlProblem.${next.error}`) });
    if (await hub.moveTo(next.value)) setOpen(false);
    else setError('url', { message: t('hub.move.notThere') });
  });

  return (
    <>
      <Row label={t('hub.state.address')} hint={url} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title={t('hub.move.title')} onClose={() => setOpen(false)}>
        <FormField
          control={control}
          name="url"
          label={t('hub.pairing.url')}
          hint={t('hub.move.hint')}
          inputMode="url"
          onSubmitEditing={() => save()}
        />
        <Button label={t('common.save')} busy={formState.isSubmitting} onPress={save} />
      </Sheet>
    </>
  );
}
