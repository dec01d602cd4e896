/** Cards, and the labelled sections that screens are made of. */
import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '@/components/Text';

const FRAME = 'rounded-xl border border-rule bg-card';

export function Card({ className = '', ...props }: ViewProps) {
  return <View className={`${FRAME} gap-3 p-4 ${className}`} {...props} />;
}

/** A card of rows, with a rule between each two. */
export function RowGroup({ children, ...props }: ViewProps) {
  return (
    <View className={`${FRAME} overflow-hidden`} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={`border-rule ${index ? 'border-t' : ''}`}>
            {row}
          </View>
        ))}
    </View>
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Sits at the right of the title. */
  accessory?: ReactNode;
  footnote?: string;
}

export function Section({ title, accessory, footnote, children }: SectionProps) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
      {!!footnote && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
