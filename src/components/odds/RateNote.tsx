/** Says how old the exchange rate is, or that sums are in dollars for lack of one. */
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useCoinData';
import { useAge } from '@/hooks/useFormat';
import { usePreferences } from '@/store/preferences';

export function RateNote() {
  const { t } = useTranslation();
  const age = useAge();
  const currency = usePreferences((preferences) => preferences.currency);
  const money = useMoney();
  if (money.currency !== currency) return <Banner title={t('coins.noRate', { currency })} />;
  if (!money.rateFetchedAt) return null;
  return (
    <Text variant="small" tone="muted" className="-mt-3">
      {t('coins.rateUpdated', { currency, age: age(Date.parse(money.rateFetchedAt)) })}
    </Text>
  );
}
