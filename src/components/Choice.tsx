/** Three ways to pick one of several: segments for a few short ones, chips, and a ticked list. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ROW_FRAME, RowLabel } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUpgrade } from '@/hooks/useTier';

type Value = string | number | null;

export interface Option<T extends Value> {
  value: T;
  label: string;
  hint?: string;
  /** Shows a lock, and leads to Upgrade instead. */
  locked?: boolean;
}

export interface ChoiceProps<T extends Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => unknown;
  disabled?: boolean;
}

interface RadioProps<T extends Value> {
  group: ChoiceProps<T>;
  option: Option<T>;
  className: string;
  children: ReactNode;
}

function Radio<T extends Value>({ group, option, className, children }: RadioProps<T>) {
  const { t } = useTranslation();
  const upgrade = useUpgrade();
  return (
    <Touchable
      role="radio"
      aria-checked={option.value === group.value}
      aria-label={option.locked ? t('common.lockedOption', { label: option.label }) : undefined}
      feedback="choice"
      disabled={group.disabled}
      className={className}
      onPress={option.locked ? upgrade : () => group.onChange(option.value)}
    >
      {children}
      {option.locked && <Icon name="lock-closed" size={12} tone="muted" />}
    </Touchable>
  );
}

const PILLS = {
  segments: {
    group: 'flex-row flex-wrap rounded-lg border border-rule bg-card p-0.5',
    pill: 'grow rounded-md px-1.5',
    chosen: 'bg-selected',
    other: 'bg-card',
  },
  chips: {
    group: 'flex-row flex-wrap gap-2',
    pill: 'max-w-full rounded-lg border px-2',
    chosen: 'border-accent bg-selected',
    other: 'border-border bg-card',
  },
};

function Pills<T extends Value>({ look, ...group }: ChoiceProps<T> & { look: keyof typeof PILLS }) {
  const styles = PILLS[look];
  return (
    <View role="radiogroup" aria-label={group.label} className={styles.group}>
      {group.options.map((option) => {
        const chosen = option.value === group.value;
        return (
          <Radio
            key={String(option.value)}
            group={group}
            option={option}
            className={`flex-row items-center justify-center gap-1 ${styles.pill} ${chosen ? styles.chosen : styles.other}`}
          >
            <Text variant="caption" tone={chosen ? 'text' : 'muted'} className="shrink font-medium">
              {option.label}
            </Text>
            {!!option.hint && (
              <Text variant="small" tone="muted">
                {option.hint}
              </Text>
            )}
          </Radio>
        );
      })}
    </View>
  );
}

export function Segmented<T extends Value>(props: ChoiceProps<T>) {
  return <Pills look="segments" {...props} />;
}

export function Chips<T extends Value>(props: ChoiceProps<T>) {
  return <Pills look="chips" {...props} />;
}

export function ChoiceList<T extends Value>(group: ChoiceProps<T>) {
  return (
    <RowGroup role="radiogroup" aria-label={group.label}>
      {group.options.map((option) => (
        <Radio key={String(option.value)} group={group} option={option} className={ROW_FRAME}>
          <RowLabel label={option.label} hint={option.hint} />
          {option.value === group.value && <Icon name="checkmark" />}
        </Radio>
      ))}
    </RowGroup>
  );
}
