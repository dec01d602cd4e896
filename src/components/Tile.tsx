/** Figures in tiles, which flow into as many columns as fit. */
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text, type Tone } from '@/components/Text';

export function TileGrid({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface Props {
  label: string;
  /** `null` reads "not reported". */
  value: string | null;
  footnote?: string | null;
  /** For the one figure that a screen is about. */
  headline?: boolean;
  icon?: IconName;
  tone?: Tone;
}

/** A labelled figure with no frame of its own. */
export function Figure({
  label,
  value,
  footnote,
  icon,
  tone,
  headline,
  className = '',
}: Props & { className?: string }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} className={`gap-0.5 ${className}`}>
      <View className="flex-row items-center gap-1">
        {icon && <Icon name={icon} size={13} tone="muted" />}
        <Text variant="small" tone="muted" className="shrink">
          {label}
        </Text>
      </View>
      {value === null ? (
        <Text tone="muted" className="py-0.5">
          {t('common.notReported')}
        </Text>
      ) : (
        <Text variant={headline ? 'headline' : 'figure'} tone={tone}>
          {value}
        </Text>
      )}
      {!!footnote && (
        <Text variant="small" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

export function Tile(props: Props) {
  return (
    <Figure
      className="grow basis-2/5 rounded-lg border border-rule bg-card p-3 sm:basis-1/4"
      {...props}
    />
  );
}
