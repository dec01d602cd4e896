/** Search, and the sheet that sorts and filters. The choices apply at once and are remembered. */
import { preferencesSchema } from '@pitlamp/core/preferences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { ChoiceList, Segmented } from '@/components/Choice';
import { Input } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { usePreferences } from '@/store/preferences';

function ListOptions() {
  const { t } = useTranslation();
  const { minerFilter, minerSort } = usePreferences();
  const { shape } = preferencesSchema;
  return (
    <>
      <Section title={t('dashboard.list.show')}>
        <Segmented
          label={t('dashboard.list.show')}
          options={shape.minerFilter.options.map((value) => ({
            value,
            label: t(`dashboard.list.filter.${value}`),
          }))}
          value={minerFilter}
          onChange={(value) => usePreferences.setState({ minerFilter: value })}
        />
      </Section>
      <Section title={t('dashboard.list.sortBy')}>
        <ChoiceList
          label={t('dashboard.list.sortBy')}
          options={shape.minerSort.options.map((value) => ({
            value,
            label: t(`dashboard.list.sort.${value}`),
          }))}
          value={minerSort}
          onChange={(value) => usePreferences.setState({ minerSort: value })}
        />
      </Section>
    </>
  );
}

export function ListTools({
  search,
  onSearch,
}: {
  search: string;
  onSearch: (search: string) => void;
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const isFiltered = usePreferences(({ minerFilter }) => minerFilter !== 'all');
  return (
    <View className="-mr-2.5 flex-row items-center gap-1">
      <Input
        label={t('dashboard.list.search')}
        placeholder={t('dashboard.list.search')}
        inputMode="search"
        clearButtonMode="while-editing"
        value={search}
        onChangeText={onSearch}
      />
      <IconButton
        icon={isFiltered ? 'funnel' : 'funnel-outline'}
        label={t('dashboard.list.options')}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('dashboard.list.options')} open={open} onClose={() => setOpen(false)}>
        <ListOptions />
      </Sheet>
    </View>
  );
}
