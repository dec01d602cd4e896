/** The Entitlement in force, or `null` before the first check. */
import { useShallow } from 'zustand/react/shallow';

import { selectEntitlement, useAccount } from '@/store/account';

export const useEntitlement = () => useAccount(useShallow(selectEntitlement));
