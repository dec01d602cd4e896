/** A list that is put in order by dragging a handle, or with up and down buttons. */
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';

import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';

/** The screen that such a list needs. On Android a scroller outside this root steals the drag. */
export function ReorderScreen(props: ComponentProps<typeof Screen>) {
  return (
    <GestureHandlerRootView>
      <Screen {...props} />
    </GestureHandlerRootView>
  );
}

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** Names an item to screen readers. */
  nameOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => unknown;
  /** Stacks the two buttons, which leaves more width to items of several lines. */
  tall?: boolean;
}

export function ReorderList<Item>({
  items,
  keyOf,
  nameOf,
  renderItem,
  onReorder,
  tall,
}: Props<Item>) {
  const { t } = useTranslation();

  function move(item: Item, to: number) {
    const others = items.filter((other) => keyOf(other) !== keyOf(item));
    onReorder([...others.slice(0, to), item, ...others.slice(to)]);
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    const name = nameOf(item, index);
    return (
      <View className="flex-row items-center rounded-xl border border-rule bg-card">
        <Sortable.Handle>
          <View
            role="img"
            aria-label={t('common.drag', { name })}
            className="h-14 w-11 items-center justify-center"
          >
            <Icon name="reorder-two" size={22} tone="muted" />
          </View>
        </Sortable.Handle>
        <View className="flex-1 py-2">{renderItem(item, index)}</View>
        <View className={tall ? 'flex-col' : 'flex-row'}>
          <IconButton
            icon="chevron-up"
            label={t('common.moveUp', { name })}
            disabled={index === 0}
            onPress={() => move(item, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('common.moveDown', { name })}
            disabled={index === items.length - 1}
            onPress={() => move(item, index + 1)}
          />
        </View>
      </View>
    );
  }

  return (
    <Sortable.Grid
      customHandle
      columns={1}
      rowGap={8}
      dragActivationDelay={0}
      // By default a quick flick of the handle cancels the drag.
      dragActivationFailOffset={Infinity}
      activeItemScale={1.02}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
    />
  );
}
