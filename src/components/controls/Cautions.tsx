/** What the user should know before confirming. */
import type { Caution } from '@pitlamp/core/control/model';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { cautionText } from '@/i18n/controlText';

export function Cautions({ cautions }: { cautions: Caution[] }) {
  return cautions.map(cautionText).map((text) => <Banner key={text} tone="caution" title={text} />);
}

export function KeepOpenNote() {
  const { t } = useTranslation();
  return (
    <Banner
      icon="phone-portrait-outline"
      title={t('tuning.keepOpen')}
      body={t('tuning.keepOpenBody')}
    />
  );
}
