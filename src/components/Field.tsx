/** A text input with its label above and its error or hint below. */
import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '@/components/Text';
import { usePalette, useThemeName } from '@/hooks/useTheme';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shown after the input. */
  unit?: string;
  ref?: Ref<TextInput>;
}

/** An input with no visible label, for a place that makes its purpose plain. */
export function Input({ label, error, ...props }: Omit<FieldProps, 'hint' | 'unit'>) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={!!error}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardAppearance={useThemeName() === 'light' ? 'light' : 'dark'}
      placeholderTextColor={usePalette().muted}
      // Marked important because in a browser Tailwind's base style greys an empty input.
      className={`min-h-11 min-w-0 flex-1 rounded-lg border bg-card px-3 py-2 text-[1rem] !text-text ${error ? 'border-danger' : 'border-border'}`}
      {...props}
    />
  );
}

export function Field({ hint, unit, ...input }: FieldProps) {
  const note = input.error ?? hint;
  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {input.label}
      </Text>
      <View className="flex-row items-center gap-2">
        <Input {...input} />
        {!!unit && <Text tone="muted">{unit}</Text>}
      </View>
      {!!note && (
        <Text
          variant="caption"
          role={input.error ? 'alert' : undefined}
          tone={input.error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}
