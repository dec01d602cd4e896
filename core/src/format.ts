/** Every figure that people read, in their language's number style: screens, widget, mail, hub. */
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];
export type TemperatureUnit = 'C' | 'F';

const PREFIXES = ['', 'k', 'M', 'G', 'T', 'P', 'E', 'Z', 'Y'];
/** Where a day is not shortened to `d`. Hours, minutes and seconds are alike in all five. */
const DAY_LETTERS: Record<string, string> = { de: 'T', fr: 'j' };

export const toFahrenheit = (celsius: number) => celsius * 1.8 + 32;
export const toCelsius = (fahrenheit: number) => (fahrenheit - 32) / 1.8;

/** A value's place among the metric prefixes. It is rounded first, so that 999.7 G becomes 1.00 T. */
function scale(value: number) {
  const size = Math.abs(Number(value.toPrecision(3)));
  const step = Math.min(PREFIXES.length - 1, Math.max(0, Math.floor(Math.log10(size) / 3)));
  return { scaled: value / 1000 ** step, prefix: PREFIXES[step] ?? '' };
}

/** Builds its value at the first use. An `Intl` formatter is slow to make and quick to reuse. */
function lazily<T>(make: () => T) {
  let made: T | undefined;
  return () => (made ??= make());
}

export function createFormat(locale: string, temperatureUnit: TemperatureUnit = 'C') {
  const numbers = (options: Intl.NumberFormatOptions) => {
    const style = lazily(() => new Intl.NumberFormat(locale, options));
    return (value: number) => style().format(value);
  };
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const style = lazily(() => new Intl.DateTimeFormat(locale, options));
    return (at: number) => style().format(at);
  };
  const whole = numbers({ maximumFractionDigits: 0 });
  const tenths = numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const plain = numbers({ maximumFractionDigits: 2, useGrouping: false });
  const significant = numbers({ minimumSignificantDigits: 3, maximumSignificantDigits: 3 });
  const threeDigits = (value: number) => (value === 0 ? whole(0) : significant(value));
  const dayLetter = DAY_LETTERS[locale.slice(0, 2)] ?? 'd';

  return {
    locale,
    temperatureUnit,
    count: whole,
    /** Up to two decimals and no grouping, as a value is typed into a field. */
    plain,
    threeDigits,
    hashrate(hashrateThs: number) {
      const { scaled, prefix } = scale(hashrateThs * 1e12);
      return `${threeDigits(scaled)} ${hashrateThs === 0 ? 'T' : prefix}H/s`;
    },
    difficulty(difficulty: number) {
      const { scaled, prefix } = scale(difficulty);
      return prefix ? `${threeDigits(scaled)}${prefix}` : whole(difficulty);
    },
    power: (powerW: number) => `${powerW > 0 && powerW < 100 ? tenths(powerW) : whole(powerW)} W`,
    /** A Scrypt miner spends about a million times more on a hash, and is rated per MH. */
    efficiency: (efficiencyJth: number, algorithm?: string) =>
      algorithm === 'scrypt'
        ? `${threeDigits(efficiencyJth / 1e6)} J/MH`
        : `${threeDigits(efficiencyJth)} J/TH`,
    temperature: (celsius: number) =>
      `${whole(temperatureUnit === 'F' ? toFahrenheit(celsius) : celsius)}°${temperatureUnit}`,
    percent: (pct: number) => `${plain(pct)}%`,
    frequency: (frequencyMhz: number) => `${plain(frequencyMhz)} MHz`,
    millivolts: (voltageMv: number) => `${plain(voltageMv)} mV`,
    volts: (voltageV: number) => `${threeDigits(voltageV)} V`,
    uptime(uptimeS: number) {
      const ms = uptimeS * SECOND_MS;
      const days = Math.floor(ms / DAY_MS);
      const hours = Math.floor((ms % DAY_MS) / HOUR_MS);
      const minutes = Math.floor((ms % HOUR_MS) / MINUTE_MS);
      if (days) return `${days}${dayLetter} ${hours}h ${minutes}m`;
      if (hours) return `${hours}h ${minutes}m`;
      return minutes ? `${minutes}m` : `${Math.floor(uptimeS)}s`;
    },
    time: dates({ hour: '2-digit', minute: '2-digit' }),
    timeWithSeconds: dates({ hour: '2-digit', minute: '2-digit', second: '2-digit' }),
    day: dates({ month: 'short', day: 'numeric' }),
    date: dates({ year: 'numeric', month: 'short', day: 'numeric' }),
    dateTime: dates({ month: 'short', day: 'numeric', hour: '2-digit', minute: '2-digit' }),
  };
}

export type Format = ReturnType<typeof createFormat>;
