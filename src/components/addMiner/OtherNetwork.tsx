/** Lets the user name a subnet to scan, for miners on a VLAN or behind a VPN. */
import { zodResolver } from '@hookform/resolvers/zod';
import { subnetForm } from '@pitlamp/core/discovery/forms';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { formProblemText } from '@/i18n/enrolText';

export function OtherNetwork({ onScan }: { onScan: (subnet: string) => unknown }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(subnetForm(formProblemText)),
    defaultValues: { subnet: '' },
  });
  const submit = handleSubmit(({ subnet }) => {
    setOpen(false);
    onScan(subnet);
  });

  return (
    <>
      <Button variant="bare" label={t('addMiner.scan.other')} onPress={() => setOpen(true)} />
      <Sheet title={t('addMiner.scan.other')} open={isOpen} onClose={() => setOpen(false)}>
        <FormField
          control={control}
          name="subnet"
          keyboardType="numbers-and-punctuation"
          label={t('addMiner.scan.subnet')}
          hint={t('addMiner.scan.subnetHint')}
          onSubmitEditing={() => submit()}
        />
        <Button label={t('addMiner.scan.start')} onPress={submit} />
      </Sheet>
    </>
  );
}
