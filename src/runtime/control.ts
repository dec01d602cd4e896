/** The controls, which talk to miners directly whether the phone or a hub watches them. */
import { createControl } from '@pitlamp/core/control/control';
import type { ControlParts } from '@pitlamp/core/control/parts';

import type { Services } from '@/services/services';

export function createControls({
  services: { clock, newId, device, secureStorage: secrets },
  ...parts
}: Pick<ControlParts, 'db' | 'client' | 'fleet'> & { services: Services }) {
  const control = createControl({ ...parts, clock, newId, secrets });

  // A screen that locks puts the app to sleep, and with it the judging of a trial.
  let allowSleep: (() => void) | undefined;
  control.trials.state.subscribe((trials) => {
    const isJudging = Object.values(trials).some(
      ({ stage }) => stage === 'starting' || stage === 'running'
    );
    if (!isJudging) allowSleep?.();
    allowSleep = isJudging ? (allowSleep ?? device.keepAwake()) : undefined;
  });

  return {
    ...control,
    start() {
      void control.trials.resume();
      // In the background a trial is watched for as long as the system lets the app run.
      return () => undefined;
    },
  };
}
