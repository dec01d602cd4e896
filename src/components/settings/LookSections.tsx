/** The choices that change how the app looks and reads. */
import { LANGUAGES, type Language } from '@pitlamp/core/format';
import { preferencesSchema, type Preferences } from '@pitlamp/core/preferences';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/Card';
import { Segmented } from '@/components/Choice';
import { CurrencyRow } from '@/components/odds/CurrencyRow';
import { PickerRow } from '@/components/PickerRow';
import { Row } from '@/components/Row';
import { usePreferences } from '@/store/preferences';

/** Each in its own language, so that anyone can find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
};

interface SegmentsProps<Name extends keyof Preferences> {
  name: Name;
  title: string;
  labelOf: (value: Preferences[Name]) => string;
}

function Segments<Name extends 'theme' | 'layout' | 'temperatureUnit'>({
  name,
  title,
  labelOf,
}: SegmentsProps<Name>) {
  const chosen = usePreferences((preferences: Preferences) => preferences[name]);
  const values = preferencesSchema.shape[name].options as Preferences[Name][];
  return (
    <Section title={title}>
      <Segmented
        label={title}
        options={values.map((value) => ({ value, label: labelOf(value) }))}
        value={chosen}
        onChange={(value) => usePreferences.setState({ [name]: value })}
      />
    </Section>
  );
}

export function LookSections() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const language = usePreferences((preferences) => preferences.language);
  return (
    <>
      <Segments
        name="theme"
        title={t('settings.theme.title')}
        labelOf={(theme) => t(`settings.theme.${theme}`)}
      />
      <Segments
        name="layout"
        title={t('settings.layout.title')}
        labelOf={(layout) => t(`settings.layout.${layout}`)}
      />
      <Segments
        name="temperatureUnit"
        title={t('settings.temperature')}
        labelOf={(unit) => `°${unit}`}
      />
      <Section title={t('settings.display.title')}>
        <RowGroup>
          <PickerRow<Preferences['language']>
            icon="language-outline"
            label={t('settings.display.language')}
            options={[
              { value: 'system', label: t('settings.display.systemLanguage') },
              ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
            ]}
            value={language}
            onChange={(value) => usePreferences.setState({ language: value })}
          />
          <CurrencyRow />
          <Row
            icon="grid-outline"
            label={t('settings.display.widget')}
            onPress={() => navigate('Widget')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
