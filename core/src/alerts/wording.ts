/** Puts alert events into words, for the Alerts list, notifications and mail. */
import { createFormat, type Language, type TemperatureUnit } from '../format';
import { translator } from '../i18n/translator';
import type { AlertNotice } from './model';

const MAX_NAMES = 5;

type Worded = Pick<AlertNotice, 'ruleType' | 'facts'>;

export interface AlertText {
  title: string;
  body: string;
}

const variantOf = ({ facts }: Worded) =>
  facts.poolChange ?? facts.idleCause ?? (facts.difficulty ? 'share' : undefined);

const shown = (value: number | undefined, show: (value: number) => string) =>
  value === undefined ? undefined : show(value);

/** The function that it returns words one event, or one group from `groupAlerts`, as plain text. */
export function createAlertWording(
  language: Language,
  temperatureUnit: TemperatureUnit = 'C',
  locale: string = language
) {
  const t = translator(language);
  const format = createFormat(locale, temperatureUnit);

  function listNames(events: readonly Worded[]) {
    const names = events
      .slice(0, MAX_NAMES)
      .map(({ facts }) => facts.minerName)
      .join(', ');
    const more = events.length - MAX_NAMES;
    return more > 0 ? t('andMore', { names, more: format.count(more) }) : names;
  }

  return (events: readonly Worded[]): AlertText => {
    const [first] = events;
    if (!first) throw new RangeError('There is no event to word.');
    const { ruleType, facts } = first;
    const say = (part: 'title' | 'body' | 'many') =>
      t(`${ruleType}.${facts.phase}.${part}`, {
        context: variantOf(first),
        name: facts.minerName,
        miners: format.count(events.length),
        difficulty: shown(facts.difficulty, format.difficulty),
        previous: shown(facts.previousDifficulty, format.difficulty),
        temperature: shown(facts.temperatureC, format.temperature),
        threshold: shown(facts.thresholdC, format.temperature),
      });
    return events.length === 1
      ? { title: say('title'), body: say('body') }
      : { title: say('many'), body: listNames(events) };
  };
}
