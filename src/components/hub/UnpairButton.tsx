/** Ends the pairing, after asking. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/utils/toast';

export function UnpairButton() {
  const { t } = useTranslation();
  const { hub } = useRuntime();
  const [isAsking, setAsking] = useState(false);
  const unpairing = useMutation({
    mutationFn: () => hub.unpair(),
    onSuccess: (wasHeard) =>
      showToast({
        title: t('hub.unpair.done'),
        body: wasHeard ? undefined : t('hub.unpair.unheard'),
      }),
  });

  return (
    <>
      <Button variant="danger" label={t('hub.unpair.action')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        open={isAsking}
        title={t('hub.unpair.title')}
        body={t('hub.unpair.body')}
        confirmLabel={t('hub.unpair.confirm')}
        busy={unpairing.isPending}
        onConfirm={unpairing.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
