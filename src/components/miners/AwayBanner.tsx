/** Says that the figures are the last known ones, and how old they are. */
import { highest } from '@pitlamp/core/firmware/fields';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useFleet } from '@/hooks/useFleet';
import { useAge } from '@/hooks/useFormat';

function Away() {
  const { t } = useTranslation();
  const age = useAge();
  const lastSeenAt = useFleet(({ vitals }) =>
    highest(Object.values(vitals).map((one) => one.lastSeenAt))
  );
  return (
    <Banner
      tone="caution"
      icon="cloud-offline-outline"
      title={t('dashboard.away.title')}
      body={lastSeenAt === null ? undefined : t('dashboard.away.body', { age: age(lastSeenAt) })}
    />
  );
}

export const AwayBanner = () => useFleet(({ away }) => away) && <Away />;
