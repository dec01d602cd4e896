/** How long history is kept. Shortening it deletes readings, so it asks first. */
import { TIERS } from '@pitlamp/core/tiers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/PickerRow';
import { ConfirmSheet } from '@/components/Sheet';
import { useLimits } from '@/hooks/useTier';
import { usePreferences } from '@/store/preferences';

const CHOICES_DAYS = [1, 3, 7, 30, 90, 180];

export function RetentionRow() {
  const { t } = useTranslation();
  const { retentionDays } = useLimits();
  const chosenDays = usePreferences(({ historyRetentionDays }) => historyRetentionDays);
  const [askedDays, setAskedDays] = useState<number | null>(null);
  const inDays = (count: number) => t('settings.data.days', { count });
  const offered = CHOICES_DAYS.filter((days) => days < retentionDays || days === chosenDays);

  function keep(historyRetentionDays: number | null) {
    usePreferences.setState({ historyRetentionDays });
    setAskedDays(null);
  }

  function choose(days: number | null) {
    const shortens = days !== null && days < (chosenDays ?? TIERS.premium.retentionDays);
    return shortens ? setAskedDays(days) : keep(days);
  }

  return (
    <>
      <PickerRow
        icon="time-outline"
        label={t('settings.data.retention')}
        summary={inDays(Math.min(chosenDays ?? retentionDays, retentionDays))}
        options={[
          { value: null, label: t('settings.data.retentionMax'), hint: inDays(retentionDays) },
          ...offered.map((days) => ({ value: days, label: inDays(days) })),
        ]}
        value={chosenDays}
        onChange={choose}
      />
      <ConfirmSheet
        destructive
        open={askedDays !== null}
        title={t('settings.data.shortenTitle')}
        body={t('settings.data.shortenBody', { count: askedDays ?? 0 })}
        confirmLabel={t('common.delete')}
        onConfirm={() => keep(askedDays)}
        onClose={() => setAskedDays(null)}
      />
    </>
  );
}
