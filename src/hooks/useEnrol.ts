/** Adds a miner. A full free plan leads to Upgrade, and a miner that wants a login gets a prompt. */
import { enrol, type Enrolment } from '@pitlamp/core/discovery/enrol';
import type { Sighting } from '@pitlamp/core/discovery/recognise';
import type { Login } from '@pitlamp/core/firmware/driver';
import { TIERS } from '@pitlamp/core/tiers';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useFleet } from '@/hooks/useFleet';
import { useRuntime } from '@/hooks/useRuntime';
import { useLimits, useUpgrade } from '@/hooks/useTier';
import { buzz } from '@/utils/haptics';

/** How many more miners fit, and whether Premium would raise that. */
export function useRoom() {
  const { maxMiners } = useLimits();
  const room = useFleet(({ miners }) => Math.max(0, maxMiners - miners.length));
  return { room, canGrow: maxMiners < TIERS.premium.maxMiners };
}

export function useEnrolParts() {
  const { client, fleet } = useRuntime();
  return { client, fleet, maxMiners: useLimits().maxMiners };
}

export function useEnrol() {
  const parts = useEnrolParts();
  const { canGrow } = useRoom();
  const upgrade = useUpgrade();
  const [locked, setLocked] = useState<Sighting | null>(null);

  const { mutate, data, variables, isPending } = useMutation({
    mutationFn: (enrolment: Enrolment) => enrol(parts, enrolment),
    // The variables can hold a password.
    gcTime: 0,
    onSuccess(outcome) {
      buzz(outcome.ok ? 'success' : 'warning');
      if (outcome.ok) return setLocked(null);
      const { error } = outcome;
      if (error.reason === 'limit-reached' && canGrow) upgrade();
      if (error.reason === 'login-needed') setLocked(error.sighting ?? null);
    },
  });

  return {
    add: mutate,
    isPending,
    added: data?.ok ? data.value : null,
    failure: data && !data.ok ? data.error : null,
    /** The miner whose login is being asked for. */
    locked,
    logIn: (login: Login) => locked && mutate({ ...variables, where: locked, login }),
    closePrompt: () => setLocked(null),
  };
}

export type Enrolling = ReturnType<typeof useEnrol>;
