/** The rows of a RowGroup: a fact, a link, or a switch. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { Text, type Tone } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUpgrade } from '@/hooks/useTier';

export const ROW_FRAME = 'min-h-12 flex-row items-center gap-3 px-4 py-3';

interface LabelProps {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
}

export function RowLabel({ label, hint, icon, tone }: LabelProps) {
  return (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      <View className="min-w-20 shrink grow">
        <Text tone={tone}>{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
    </>
  );
}

function LockedRow(props: LabelProps) {
  const { t } = useTranslation();
  return (
    <Touchable className={ROW_FRAME} onPress={useUpgrade()}>
      <RowLabel {...props} />
      <Badge icon="lock-closed" label={t('common.premium')} />
    </Touchable>
  );
}

interface RowProps extends LabelProps {
  /** `null` reads "not reported". */
  value?: string | null;
  accessory?: ReactNode;
  onPress?: () => unknown;
  /** Shows a lock, and leads to Upgrade instead. */
  locked?: boolean;
}

export function Row({ value, accessory, onPress, locked, ...label }: RowProps) {
  const { t } = useTranslation();
  if (locked) return <LockedRow {...label} />;
  const content = (
    <>
      <RowLabel {...label} />
      {value !== undefined && (
        <Text tone="muted" selectable={!onPress} className="max-w-[62%] text-right">
          {value ?? t('common.notReported')}
        </Text>
      )}
      {accessory}
    </>
  );
  if (!onPress) {
    return (
      <View role="group" aria-label={label.label} className={ROW_FRAME}>
        {content}
      </View>
    );
  }
  return (
    <Touchable className={ROW_FRAME} onPress={onPress}>
      {content}
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

interface SwitchRowProps extends LabelProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  locked?: boolean;
}

/** The whole row is the switch, so that it is one target for a thumb and for a screen reader. */
export function SwitchRow({ value, onChange, disabled, locked, ...label }: SwitchRowProps) {
  if (locked) return <LockedRow {...label} />;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label.label}
      accessibilityHint={label.hint}
      feedback="choice"
      disabled={disabled}
      className={ROW_FRAME}
      onPress={() => onChange(!value)}
    >
      <RowLabel {...label} />
      <View
        className={`w-12 rounded-full p-1 ${value ? 'items-end bg-accent' : 'items-start bg-selected'}`}
      >
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-onAccent' : 'bg-muted'}`} />
      </View>
    </Touchable>
  );
}
