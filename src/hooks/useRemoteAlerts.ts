/** What the backend knows of the user's hub, and how it delivers its alerts. */
import { remoteAlertsApi } from '@pitlamp/core/contracts/relay';
import type { CallFailure } from '@pitlamp/core/http/caller';
import type { Result } from '@pitlamp/core/result';
import { SECOND_MS } from '@pitlamp/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/hooks/useRuntime';
import { useWatch } from '@/hooks/useWatch';
import { useAccount } from '@/store/account';

/** react-query knows a failure only by a throw. */
export async function answerOf<T>(call: Promise<Result<T, CallFailure>>) {
  const result = await call;
  if (!result.ok) throw new Error(result.error.code);
  return result.value;
}

export function useRemoteAlerts() {
  const { account } = useRuntime();
  const email = useAccount((state) => state.email);
  const relayedFor = useWatch(({ heard }) => heard?.status.relay?.email);
  const queryKey = ['remote-alerts', email, relayedFor];
  const query = useQuery({
    queryKey,
    queryFn: () => answerOf(account.call(remoteAlertsApi.status, {})),
    enabled: email !== null,
    subscribed: useIsFocused(),
    refetchInterval: 10 * SECOND_MS,
  });
  return { query, queryKey };
}
