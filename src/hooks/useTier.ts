/** What the user's tier allows, and the way to more. */
import { useNavigation } from '@react-navigation/native';

import { selectLimits, useAccount } from '@/store/account';

export const useLimits = () => useAccount(selectLimits);

export function useUpgrade() {
  const navigation = useNavigation();
  return () => navigation.navigate('Upgrade');
}
