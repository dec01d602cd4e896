/** Why the hub cannot be used, and what to do about it. */
import type { HubTrouble } from '@pitlamp/core/hub/line';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

export function TroubleBanner({ trouble }: { trouble: HubTrouble }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={t(`hub.trouble.${trouble}.title`)}
      body={t(`hub.trouble.${trouble}.body`)}
    />
  );
}
