/** The store's plans to choose from, and the button that buys the chosen one. */
import type { PlanId } from '@pitlamp/core/entitlement';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Plan } from '@/services/billing';

const trialText = (t: TFunction, { trial }: Plan) =>
  trial && t(`upgrade.trial.${trial.unit}`, { count: trial.count });

interface PickerProps {
  plans: Plan[];
  chosen: PlanId | null;
  onChoose: (planId: PlanId) => void;
  disabled: boolean;
}

export function PlanPicker({ plans, chosen, onChoose, disabled }: PickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('upgrade.choose')} className="gap-2">
      {plans.map((plan) => {
        const isChosen = plan.id === chosen;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isChosen}
            feedback="choice"
            disabled={disabled}
            className={`flex-row items-center gap-3 rounded-xl border bg-card px-4 py-2 ${isChosen ? 'border-accent' : 'border-rule'}`}
            onPress={() => onChoose(plan.id)}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              tone={isChosen ? 'text' : 'muted'}
            />
            <View className="flex-1">
              <Text variant="strong">{t(`upgrade.plans.${plan.id}`)}</Text>
              {plan.trial && (
                <Text variant="small" tone="muted">
                  {trialText(t, plan)}
                </Text>
              )}
            </View>
            <View className="shrink items-end">
              <Text variant="figure">{plan.price}</Text>
              <Text variant="small" tone="muted">
                {t(`upgrade.per.${plan.id}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

interface BuyProps {
  plan: Plan;
  onPress: () => void;
  busy: boolean;
  disabled: boolean;
}

/** The stores want what will be charged to be stated right beside the button. */
export function BuyButton({ plan, ...button }: BuyProps) {
  const { t } = useTranslation();
  const { id, price } = plan;
  const trial = trialText(t, plan);
  const subscribe = trial ? 'startTrial' : 'subscribe';
  return (
    <>
      <Text variant="caption" className="text-center">
        {trial && id !== 'lifetime'
          ? t(`upgrade.chargeAfterTrial.${id}`, { price, trial })
          : t(`upgrade.charge.${id}`, { price })}
      </Text>
      <Button label={t(`upgrade.${id === 'lifetime' ? 'buyLifetime' : subscribe}`)} {...button} />
    </>
  );
}
