/** The form that adds a miner by its address, and leaves the screen once it is saved. */
import { zodResolver } from '@hookform/resolvers/zod';
import { newMinerForm } from '@pitlamp/core/discovery/forms';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { useEnrol } from '@/hooks/useEnrol';
import { formProblemText } from '@/i18n/enrolText';
import { showToast } from '@/utils/toast';

export function useManualForm() {
  const navigation = useNavigation();
  const enrolling = useEnrol();
  const { added, isPending, add } = enrolling;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newMinerForm(formProblemText)),
    defaultValues: { address: '', port: '', name: '' },
  });

  // A form that is discarded while its miner is being asked must not add that miner after all.
  const probing = useRef<AbortController>(null);
  useEffect(() => () => probing.current?.abort(), []);

  async function submit() {
    if (isPending) return;
    probing.current = new AbortController();
    const { signal } = probing.current;
    await handleSubmit((enrolment) => add({ ...enrolment, signal }))();
  }

  // In an effect, so that the question about unsaved text has been lifted by then.
  useEffect(() => {
    if (!added) return;
    showToast({ title: t('addMiner.added', { name: added.name }) });
    navigation.goBack();
  }, [added, navigation]);

  return {
    control,
    enrolling,
    isUnsaved: formState.isDirty && !added,
    submit,
  };
}
