/** Which rule applies to which miner. */
import { alertTypeSchema, HEAT_THRESHOLD_C, type AlertRule, type AlertType } from './model';

const ruleId = (type: AlertType, minerId: string | null) => (minerId ? `${type}.${minerId}` : type);

/** There is one rule for each type and miner, so those two make its id. */
export const identifyRule = (rule: Omit<AlertRule, 'id'>): AlertRule => ({
  ...rule,
  id: ruleId(rule.type, rule.minerId),
});

export const DEFAULT_RULES = alertTypeSchema.options.map((type) =>
  identifyRule({
    type,
    enabled: true,
    thresholdC: type === 'over-temp' ? HEAT_THRESHOLD_C.default : null,
    minerId: null,
  })
);

const byId = (rules: readonly AlertRule[]) => new Map(rules.map((rule) => [rule.id, rule]));

/** `rules` with each of `changes` added, or put in place of the rule that it replaces. */
export const withRules = (rules: readonly AlertRule[], changes: readonly AlertRule[]) => [
  ...byId([...rules, ...changes]).values(),
];

// Every miner looks its rules up at every poll, and every miner may have a rule.
const indexes = new WeakMap<readonly AlertRule[], Map<string, AlertRule>>();

/** A miner's own rule or, given `null`, the rule for all miners. */
export function findRule(rules: readonly AlertRule[], type: AlertType, minerId: string | null) {
  const index = indexes.get(rules) ?? byId(rules);
  indexes.set(rules, index);
  return index.get(ruleId(type, minerId));
}

/** The rule for all miners is the master switch; a miner's own rule can only opt out. */
export const isAlertOn = (rules: readonly AlertRule[], type: AlertType, minerId: string | null) =>
  findRule(rules, type, null)?.enabled !== false &&
  findRule(rules, type, minerId)?.enabled !== false;

export const heatThresholdC = (rules: readonly AlertRule[], minerId: string | null) =>
  findRule(rules, 'over-temp', minerId)?.thresholdC ??
  findRule(rules, 'over-temp', null)?.thresholdC ??
  HEAT_THRESHOLD_C.default;

export const isMuted = ({ mutedUntil }: { mutedUntil: number | null }, now: number) =>
  mutedUntil !== null && now < mutedUntil;
