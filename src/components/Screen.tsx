/** The frame of every screen: header, a column that scrolls clear of the keyboard, and a footer. */
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

const column = (wide?: boolean) => `w-full self-center ${wide ? 'max-w-6xl' : 'max-w-3xl'}`;

interface HeaderProps {
  title: string;
  /** A line under the title. */
  subtitle?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** A tab opens with a large title; any other screen has a back button and a rule. */
  tab?: boolean;
  /** For content that flows into columns. */
  wide?: boolean;
}

function Header({ title, subtitle, actions, tab, wide }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={`border-rule ${tab ? 'pt-2' : 'border-b'}`}>
      <View
        className={`${column(wide)} min-h-14 flex-row items-center py-1 pr-1.5 ${tab ? 'pl-4' : 'pl-1'}`}
      >
        {!tab && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View className="flex-1 pr-2.5">
          <Text variant={tab ? 'title' : 'heading'} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

interface BodyProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling column. A screen with `scroll={false}` can put one in each of its panes. */
export function ScreenBody({ onRefresh, children }: BodyProps) {
  const pull = usePullToRefresh(onRefresh);
  // On Android the control wraps the content, which would lose its state if that came or went.
  const hasControl = !!onRefresh || Platform.OS === 'android';
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      refreshControl={hasControl ? <RefreshControl enabled={!!onRefresh} {...pull} /> : undefined}
    >
      <View className={`${column()} grow gap-5 p-4`}>{children}</View>
    </ScrollView>
  );
}

interface Props extends HeaderProps, BodyProps {
  /** Stays in view below the content, for the screen's main action. */
  footer?: ReactNode;
  /** Turn off where the content scrolls by itself, as a long list does. */
  scroll?: boolean;
}

export function Screen({ footer, scroll = true, onRefresh, children, ...header }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearance = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: header.tab ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View className="flex-1" style={clearance}>
        <Header {...header} />
        {scroll ? (
          <ScreenBody onRefresh={onRefresh}>{children}</ScreenBody>
        ) : (
          <View className={`${column(header.wide)} flex-1`}>{children}</View>
        )}
        {!!footer && (
          <View className="border-t border-rule">
            <View className={`${column(header.wide)} gap-2 px-4 py-3`}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
