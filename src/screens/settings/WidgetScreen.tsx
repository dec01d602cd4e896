/** Sets the home screen widget up, under a live preview of it. */
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Section } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { WidgetFields, WidgetMiners } from '@/components/widget/WidgetChoices';
import { WidgetPreview } from '@/components/widget/WidgetPreview';

export function WidgetScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('widget.title')}>
      <Section title={t('widget.preview')} footnote={t('widget.howToAdd')}>
        <WidgetPreview />
      </Section>
      <WidgetFields />
      <WidgetMiners />
      <Banner icon="time-outline" title={t('widget.timingTitle')} body={t('widget.timingBody')} />
    </Screen>
  );
}
