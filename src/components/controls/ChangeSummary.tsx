/** A change as old → new. */
import type { PasswordSource, PoolLine, Summary } from '@pitlamp/core/control/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type Tone } from '@/components/Text';
import { poolAddressText, settingText, shownKeys } from '@/i18n/controlText';

function SettingChange(change: { label: string; before: string; after: string }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('controls.changeOf', change)}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Text>{change.label}</Text>
      <Text variant="mono" tone="muted" className="shrink">
        {change.before} →{' '}
        <Text variant="mono" className="font-bold">
          {change.after}
        </Text>
      </Text>
    </View>
  );
}

interface PoolsProps {
  title: string;
  pools: (PoolLine & { passwordSource?: PasswordSource })[];
  tone: Tone;
}

function Pools({ title, pools, tone }: PoolsProps) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Text variant="label">{title}</Text>
      {!pools.length && <Text tone="muted">{t('controls.confirm.noPools')}</Text>}
      {pools.map(({ url, worker, passwordSource }, index) => (
        <View key={index} className="flex-row gap-2">
          <Text variant="mono" tone="muted">
            {index + 1}
          </Text>
          <View className="flex-1">
            <Text variant="caption" tone={tone} className="font-medium">
              {poolAddressText(url)}
            </Text>
            <Text variant="small" tone={tone} className="font-mono">
              {worker}
            </Text>
            {passwordSource && (
              <Text variant="small" tone="muted">
                {t(`controls.confirm.password.${passwordSource}`)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

/** A restart or a signal has no old and new, and so shows nothing. */
export function ChangeSummary({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  if (summary.kind === 'pools') {
    return (
      <>
        <Pools title={t('controls.confirm.poolsBefore')} pools={summary.before} tone="muted" />
        <Pools title={t('controls.confirm.poolsAfter')} pools={summary.after} tone="text" />
      </>
    );
  }
  if (summary.kind !== 'settings') return null;
  return shownKeys(summary.after).map((key) => (
    <SettingChange
      key={key}
      label={t(`controls.setting.${key}`)}
      before={settingText(key, summary.before)}
      after={settingText(key, summary.after)}
    />
  ));
}
