/** Dollar figures in the user's currency. */
import type { CoinInfo, FxRate } from './model';

export const blockValueUsd = ({ priceUsd, blockReward }: CoinInfo) =>
  priceUsd && blockReward ? priceUsd * blockReward : null;

/** Without a rate for the wanted currency, it writes dollars. */
export function createMoney(locale: string, wanted: string, rates: readonly FxRate[]) {
  const rate = wanted === 'USD' ? undefined : rates.find(({ currency }) => currency === wanted);
  const currency = rate?.currency ?? 'USD';
  const style = (digits: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits });
  // A coin can be worth far less than a cent.
  const small = style({ minimumSignificantDigits: 2, maximumSignificantDigits: 4 });
  const usual = style({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const large = style({ minimumFractionDigits: 0, maximumFractionDigits: 0 });
  const coins = new Intl.NumberFormat(locale, { maximumSignificantDigits: 7 });

  return {
    currency,
    rateFetchedAt: rate?.fetchedAt ?? null,
    fromUsd(usd: number) {
      const amount = usd * (rate?.perUsd ?? 1);
      if (amount < 1) return small.format(amount);
      return (amount < 1000 ? usual : large).format(amount);
    },
    inCoins: (amount: number, symbol: string) => `${coins.format(amount)} ${symbol}`,
  };
}

/** Offered even before the backend has listed its rates. */
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD', 'BRL', 'MXN', 'JPY', 'INR'];

/** Hermes has no `Intl.DisplayNames`, so a name is cut out of a sum: "100 euros". */
function currencyName(locale: string, currency: string) {
  const sum = (100).toLocaleString(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    maximumSignificantDigits: 3,
  });
  return sum.replace('100', '').trim();
}

export function currencyChoices(locale: string, chosen: string, rates: readonly FxRate[]) {
  const codes = new Set([...COMMON_CURRENCIES, chosen, ...rates.map(({ currency }) => currency)]);
  return [...codes].map((code) => ({ code, name: currencyName(locale, code) }));
}
