/** Saving a backup, and the two steps of restoring one. A failure's message is ready to show. */
import { readBackup, writeBackup, type Backup } from '@pitlamp/core/backup/file';
import { gatherBackup } from '@pitlamp/core/backup/gather';
import { previewRestore, restore } from '@pitlamp/core/backup/restore';
import type { FleetResult } from '@pitlamp/core/fleet/fleet';
import { fail } from '@pitlamp/core/result';
import { useMutation, useQuery } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { t } from 'i18next';
import { useId } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useLimits } from '@/hooks/useTier';
import { fleetFailureText } from '@/i18n/failures';
import { usePreferences } from '@/store/preferences';

export function useSaveBackup() {
  const { engine, db, services } = useRuntime();
  const { clock, files } = services;
  return useMutation({
    async mutationFn() {
      const backup = await gatherBackup({ engine, db, clock }, usePreferences.getState());
      await files.shareText({
        name: `pitlamp-backup-${formatISO(clock.now(), { representation: 'date' })}.json`,
        mimeType: 'application/json',
        text: writeBackup(backup),
      });
    },
  });
}

/** Its data is `null` if the user picked nothing. */
export function useOpenBackup() {
  const { files } = useRuntime().services;
  return useMutation({
    async mutationFn() {
      const read = await files
        .pick()
        .then((file) => file && readBackup(file))
        .catch(() => fail({ reason: 'unreadable' }));
      if (!read) return null;
      if (read.ok) return read.value;
      throw new Error(t(`backup.problem.${read.error.reason}`, { where: '', ...read.error }));
    },
  });
}

async function valueOf<T>(work: FleetResult<T>) {
  const result = await work;
  if (!result.ok) throw new Error(fleetFailureText(result.error));
  return result.value;
}

export function useRestore(backup: Backup) {
  const { fleet, db, services } = useRuntime();
  const parts = { fleet, db, newId: services.newId };
  return {
    preview: useQuery({
      // An upgrade makes room for more, while the preview is still open.
      queryKey: ['restore', useId(), useLimits().maxMiners],
      queryFn: () => valueOf(previewRestore(parts, backup)),
      gcTime: 0,
    }),
    restoring: useMutation({
      async mutationFn({ withSettings }: { withSettings: boolean }) {
        const preferences = await valueOf(restore(parts, backup));
        if (withSettings) usePreferences.setState(preferences);
      },
    }),
  };
}
