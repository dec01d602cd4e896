/** The engine's failures, as sentences. */
import type { MinerFailure } from '@pitlamp/core/firmware/failure';
import type { FleetFailure } from '@pitlamp/core/fleet/fleet';
import { t } from 'i18next';

export const minerFailureText = ({ reason, detail = '' }: MinerFailure): string =>
  t(`common.minerFailure.${reason}`, { detail });

export const fleetFailureText = (failure: FleetFailure): string =>
  t(`common.fleetFailure.${failure.reason}`, { name: 'name' in failure ? failure.name : '' });
