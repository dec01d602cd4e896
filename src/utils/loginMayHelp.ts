/** Whether typing a login may cure a failed poll. Other firmware may have brought one along. */
import type { MinerFailure } from '@pitlamp/core/firmware/failure';
import { isLoginFailure } from '@pitlamp/core/fleet/presence';

export const loginMayHelp = (failure: MinerFailure) =>
  isLoginFailure(failure) || failure.reason === 'not-a-miner';
