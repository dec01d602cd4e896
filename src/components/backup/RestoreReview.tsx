/** The step between picking a backup and restoring it. */
import type { Backup } from '@pitlamp/core/backup/file';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreMiners, RestoreTotals } from '@/components/backup/RestoreSummary';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useRestore } from '@/hooks/useBackup';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  backup: Backup;
  onRestored: () => void;
  onCancel: () => void;
}

export function RestoreReview({ backup, onRestored, onCancel }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [withSettings, setWithSettings] = useState(true);
  const { preview, restoring } = useRestore(backup);
  const error = restoring.error ?? preview.error;

  return (
    <Screen
      title={t('backup.open.title')}
      subtitle={t('backup.preview.madeOn', {
        date: format.date(parseISO(backup.createdAt).getTime()),
      })}
      footer={
        <>
          {error && (
            <Banner tone="danger" title={t('backup.preview.failed')} body={error.message} />
          )}
          <Button
            label={t('backup.preview.action')}
            disabled={!preview.data}
            busy={restoring.isPending}
            onPress={() => restoring.mutate({ withSettings }, { onSuccess: onRestored })}
          />
          <Button
            label={t('common.cancel')}
            variant="bare"
            disabled={restoring.isPending}
            onPress={onCancel}
          />
        </>
      }
    >
      {preview.isPending && <Skeleton className="h-52" />}
      {preview.data && (
        <>
          <RestoreTotals {...preview.data} />
          <RowGroup>
            <SwitchRow
              label={t('backup.preview.settings')}
              hint={t('backup.preview.settingsHint')}
              value={withSettings}
              onChange={setWithSettings}
            />
          </RowGroup>
          <RestoreMiners {...preview.data} />
        </>
      )}
    </Screen>
  );
}
