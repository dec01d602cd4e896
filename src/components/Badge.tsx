/** Health in colour: a badge with a word, and a dot. */
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

export const HEALTH_COLORS = {
  muted: { tint: 'bg-muted/tint', solid: 'bg-muted' },
  good: { tint: 'bg-good/tint', solid: 'bg-good' },
  caution: { tint: 'bg-caution/tint', solid: 'bg-caution' },
  danger: { tint: 'bg-danger/tint', solid: 'bg-danger' },
};

export type HealthTone = keyof typeof HEALTH_COLORS;

interface Props {
  label: string;
  tone?: HealthTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'muted', icon }: Props) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded px-2 py-0.5 ${HEALTH_COLORS[tone].tint}`}
    >
      {icon && <Icon name={icon} size={11} tone={tone} />}
      <Text variant="small" tone={tone} numberOfLines={1} className="shrink font-medium">
        {label}
      </Text>
    </View>
  );
}

/** Colour alone says nothing to some people: put the state in words beside it. */
export function StatusDot({ tone }: { tone: HealthTone }) {
  return <View className={`h-2 w-2 rounded-full ${HEALTH_COLORS[tone].solid}`} />;
}
