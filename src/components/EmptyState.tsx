/** What a screen shows in place of its content: a round icon, a sentence, and the way forward. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useUpgrade } from '@/hooks/useTier';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, body, action }: Props) {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-10">
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full border border-rule bg-card">
        <Icon name={icon} size={28} tone="muted" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {!!body && (
        <Text tone="muted" className="max-w-sm text-center">
          {body}
        </Text>
      )}
      {action && <Button className="mt-2" {...action} />}
    </View>
  );
}

export function LockedState(props: Pick<Props, 'title' | 'body'>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      action={{ label: t('common.seePremium'), onPress: useUpgrade() }}
      {...props}
    />
  );
}
