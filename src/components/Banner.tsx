/** A notice or an error inside a screen, with what to do about it. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HEALTH_COLORS, type HealthTone } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const ICONS: Record<HealthTone, IconName> = {
  muted: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  title: string;
  body?: string;
  tone?: HealthTone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => unknown;
}

export function Banner({ title, body, tone = 'muted', icon, action, onDismiss }: Props) {
  const { t } = useTranslation();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row items-start rounded-lg ${HEALTH_COLORS[tone].tint}`}
    >
      <View className="p-3">
        <Icon name={icon ?? ICONS[tone]} tone={tone} />
      </View>
      <View className={`flex-1 gap-0.5 pr-3 pt-3 ${action ? '' : 'pb-3'}`}>
        <Text variant="caption" tone={tone === 'muted' ? 'text' : tone} className="font-semibold">
          {title}
        </Text>
        {!!body && <Text variant="caption">{body}</Text>}
        {action && (
          <Touchable className="justify-center self-start py-3" onPress={action.onPress}>
            <Text variant="caption" className="font-semibold underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
}
