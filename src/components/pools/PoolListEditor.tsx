/** The ordered list of pools or, while one is being edited, its form. */
import {
  originOf,
  resolvePool,
  type PoolDraft,
  type PoolsView,
} from '@pitlamp/core/control/poolDrafts';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { PoolForm } from '@/components/pools/PoolForm';
import { PoolSummary } from '@/components/pools/PoolSummary';
import { ReorderList } from '@/components/ReorderList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PoolItem, PoolList } from '@/hooks/usePoolList';
import { obstacleText } from '@/i18n/controlText';

const NEW_POOL: PoolDraft = { fromSlot: null, url: '', worker: '', password: '' };

function lacksPassword(draft: PoolDraft, index: number, view: PoolsView) {
  const resolved = resolvePool(draft, index, view);
  return !resolved.ok && resolved.error.field === 'password';
}

function OpenPool({ list, index }: { list: PoolList; index: number }) {
  const { t } = useTranslation();
  const { items, basis } = list;
  const item = items[index] ?? {
    key: Math.max(0, ...items.map(({ key }) => key + 1)),
    draft: NEW_POOL,
  };
  const replaceWith = (...others: PoolItem[]) =>
    list.setItems([...items.slice(0, index), ...others, ...items.slice(index + 1)]);
  const canRemove =
    index < items.length && (basis.rules.canRemove || items.length > basis.pools.length);

  return (
    <Section title={t('pools.editTitle', { number: index + 1 })}>
      <PoolForm
        draft={item.draft}
        view={basis}
        needsPassword={lacksPassword(item.draft, index, basis)}
        onDirtyChange={list.setFormDirty}
        onSave={(draft) => replaceWith({ ...item, draft })}
        onRemove={canRemove ? () => replaceWith() : undefined}
        onCancel={() => list.open(null)}
      />
    </Section>
  );
}

/** Why the edited list cannot be sent yet. */
function Hindrance({ list: { isEdited, obstacle, open } }: { list: PoolList }) {
  const { t } = useTranslation();
  if (!isEdited || !obstacle) return null;
  const action =
    obstacle.reason === 'bad-pool'
      ? {
          label: t('pools.edit', { number: obstacle.index + 1 }),
          onPress: () => open(obstacle.index),
        }
      : undefined;
  return <Banner tone="caution" title={obstacleText(obstacle)} action={action} />;
}

export function PoolListEditor({ list }: { list: PoolList }) {
  const { t } = useTranslation();
  const { items, basis, openIndex } = list;
  if (openIndex !== null) return <OpenPool list={list} index={openIndex} />;

  function renderPool({ draft }: PoolItem, index: number) {
    const origin = originOf(draft, basis);
    return (
      <Touchable
        accessibilityHint={t('common.edit')}
        className="justify-center"
        onPress={() => list.open(index)}
      >
        <PoolSummary
          url={draft.url}
          worker={draft.worker}
          isActive={origin?.url === draft.url && origin.isActive}
          needsPassword={lacksPassword(draft, index, basis)}
        />
      </Touchable>
    );
  }

  return (
    <Section
      title={t('pools.order')}
      footnote={t('pools.orderHint', { count: basis.rules.maxPools })}
    >
      {items.length ? (
        <ReorderList
          tall
          items={items}
          keyOf={({ key }) => String(key)}
          nameOf={(_, index) => t('pools.name', { number: index + 1 })}
          renderItem={renderPool}
          onReorder={list.setItems}
        />
      ) : (
        <Text tone="muted">{t('pools.none')}</Text>
      )}
      <Hindrance list={list} />
      {items.length < basis.rules.maxPools && (
        <Button
          label={t('pools.add')}
          icon="add"
          variant="secondary"
          onPress={() => list.open(items.length)}
        />
      )}
    </Section>
  );
}
