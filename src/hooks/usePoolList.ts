/** A list of pools being edited. From the first touch on, no read of the miner replaces it. */
import {
  draftsOf,
  isEdited,
  resolvePools,
  type PoolDraft,
  type PoolsView,
} from '@pitlamp/core/control/poolDrafts';
import { useState } from 'react';

export interface PoolItem {
  /** Follows a pool as it is moved. */
  key: number;
  draft: PoolDraft;
}

interface Edit {
  basis: PoolsView;
  items: PoolItem[];
  /** The place whose form is open; one past the end for a new pool. */
  openIndex: number | null;
}

export const itemsOf = (drafts: PoolDraft[]) => drafts.map((draft, key) => ({ key, draft }));

export function usePoolList(view: PoolsView) {
  const [edit, setEdit] = useState<Edit | null>(null);
  const [isFormDirty, setFormDirty] = useState(false);
  const current = edit ?? { basis: view, items: itemsOf(draftsOf(view.pools)), openIndex: null };
  const drafts = current.items.map(({ draft }) => draft);
  const resolved = resolvePools(drafts, current.basis);
  return {
    ...current,
    drafts,
    isEdited: isEdited(drafts, current.basis),
    hasTypedText: current.openIndex !== null && isFormDirty,
    obstacle: resolved.ok ? null : resolved.error,
    setFormDirty,
    setItems: (items: PoolItem[]) => setEdit({ ...current, items, openIndex: null }),
    open: (openIndex: number | null) => setEdit({ ...current, openIndex }),
    reset: () => setEdit(null),
  };
}

export type PoolList = ReturnType<typeof usePoolList>;
