/** Buttons with a label, and buttons that show only an icon. */
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text, type Tone } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/useTheme';

const VARIANTS = {
  primary: { frame: 'border-accent bg-accent', tone: 'onAccent' },
  secondary: { frame: 'border-border bg-card', tone: 'text' },
  bare: { frame: 'border-transparent', tone: 'text' },
  danger: { frame: 'border-danger/50 bg-danger/tint', tone: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Read out in place of the label, where several buttons share one. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  className = '',
  ...props
}: ButtonProps) {
  const { frame, tone } = VARIANTS[variant];
  const color = usePalette()[tone];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-lg border px-4 py-2 ${frame} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, tone, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} className="items-center justify-center" {...props}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}
