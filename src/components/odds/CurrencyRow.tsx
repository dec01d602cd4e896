/** The row that shows the display currency, and the sheet in which to find another. */
import { currencyChoices } from '@pitlamp/core/coins/money';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '@/components/Choice';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useCoins } from '@/store/coins';
import { usePreferences } from '@/store/preferences';

function CurrencyList({ value, onChange }: { value: string; onChange: (code: string) => void }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const rates = useCoins((state) => state.rates);
  const choices = useMemo(() => currencyChoices(locale, value, rates), [locale, value, rates]);
  const [search, setSearch] = useState('');
  const options = choices
    .filter(({ code, name }) =>
      `${code} ${name}`.toLowerCase().includes(search.trim().toLowerCase())
    )
    .map(({ code, name }) => ({ value: code, label: code, hint: name }));

  return (
    <>
      <Field
        label={t('coins.findCurrency')}
        inputMode="search"
        value={search}
        hint={options.length ? undefined : t('coins.noCurrency')}
        onChangeText={setSearch}
      />
      {options.length > 0 && (
        <ChoiceList
          label={t('coins.currency')}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}

export function CurrencyRow() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = usePreferences(({ currency }) => currency);

  function choose(currency: string) {
    setOpen(false);
    usePreferences.setState({ currency });
  }

  return (
    <>
      <Row
        label={t('coins.currency')}
        icon="cash-outline"
        value={chosen}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('coins.currency')} open={open} onClose={() => setOpen(false)}>
        <CurrencyList value={chosen} onChange={choose} />
      </Sheet>
    </>
  );
}
