/** Settings, obstacles and outcomes, as words. */
import {
  keysOf,
  type Caution,
  type NumberKey,
  type Obstacle,
  type Outcome,
  type PoolProblem,
  type SettingKey,
} from '@pitlamp/core/control/model';
import type { PresetLabel } from '@pitlamp/core/control/presets';
import type { Range, Settings } from '@pitlamp/core/firmware/control';
import { t } from 'i18next';

import { minerFailureText } from '@/i18n/failures';
import { useLocale } from '@/i18n/locale';
import { modeText } from '@/i18n/modeText';

const FORMATS = {
  frequencyMhz: 'frequency',
  coreVoltageMv: 'millivolts',
  powerTargetW: 'power',
  fanPct: 'percent',
} as const;

const numberText = (key: NumberKey, value: number) =>
  useLocale.getState().format[FORMATS[key]](value);

export const rangeText = (key: NumberKey, { min, max }: Range) => ({
  label: t(`controls.setting.${key}`),
  min: numberText(key, min),
  max: numberText(key, max),
});

function fanText({ fanMode, fanPct }: Settings): string {
  if (fanMode === 'auto') return t('controls.value.auto');
  if (fanPct === undefined) return t('controls.value.manual');
  return t('controls.value.manualAt', { speed: numberText('fanPct', fanPct) });
}

/** A fan's speed is shown with its mode. */
export const shownKeys = (settings: Settings) => keysOf(settings).filter((key) => key !== 'fanPct');

export function settingText(key: SettingKey, settings: Settings): string {
  const value = settings[key];
  if (value === undefined) return t('common.notReported');
  if (key === 'paused') return t(value ? 'controls.value.paused' : 'controls.value.running');
  if (key === 'fanMode') return fanText(settings);
  if (key === 'workMode' || key === 'workLevel') return modeText(String(value));
  return numberText(key, Number(value));
}

export const settingsLine = (settings: Settings) =>
  shownKeys(settings)
    .map((key) => settingText(key, settings))
    .join(' · ');

export const presetName = (label: PresetLabel): string =>
  'grade' in label ? t(`tuning.grade.${label.grade}`) : label.name;

/** Lets a narrow screen break the line before the port, rather than inside it. */
export const poolAddressText = (address: string) => address.replace(/:\d+$/, '\u200b$&');

export function poolProblemText(problem: PoolProblem): string {
  switch (problem.kind) {
    case 'required':
      return t(`pools.required.${problem.field}`);
    case 'character':
      return t('pools.problem.character', { character: problem.character });
    case 'too-long':
      return t('pools.problem.too-long', { maxBytes: problem.maxBytes });
    default:
      return t(`pools.problem.${problem.kind}`);
  }
}

export function obstacleText(obstacle: Obstacle): string {
  switch (obstacle.reason) {
    case 'miner':
      return minerFailureText(obstacle.failure);
    case 'out-of-range':
      return t('controls.obstacle.out-of-range', rangeText(obstacle.key, obstacle.range));
    case 'too-many-pools':
      return t('controls.obstacle.too-many-pools', { maxPools: obstacle.maxPools });
    case 'bad-pool':
      return t('controls.obstacle.bad-pool', {
        number: obstacle.index + 1,
        problem: poolProblemText(obstacle.problem),
      });
    default:
      return t(`controls.obstacle.${obstacle.reason}`);
  }
}

export const cautionText = (caution: Caution): string =>
  caution.kind === 'outside-maker-list'
    ? t('controls.caution.outside-maker-list', rangeText(caution.key, caution.range))
    : t(`controls.caution.${caution.kind}`);

export function outcomeText(outcome: Outcome): string {
  if (outcome.status === 'applied' && outcome.replyLost) return t('controls.outcomeBody.replyLost');
  if (outcome.status === 'unknown' && outcome.unreadable)
    return t('controls.outcomeBody.unreadable');
  if ('words' in outcome && outcome.words) {
    const said = t('controls.outcomeBody.refusedWith', { words: outcome.words });
    return outcome.status === 'refused'
      ? said
      : `${t('controls.outcomeBody.partly-applied')} ${said}`;
  }
  if (outcome.status === 'not-applied' && outcome.found) {
    return t('controls.outcomeBody.foundInstead', { settings: settingsLine(outcome.found) });
  }
  return t(`controls.outcomeBody.${outcome.status}`);
}
