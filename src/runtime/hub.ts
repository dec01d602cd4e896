/** Ties the hub client to the app's stores, the account and the phone's push token. */
import { remoteAlertsApi } from '@pitlamp/core/contracts/relay';
import type { Engine } from '@pitlamp/core/fleet/engine';
import { createHubClient } from '@pitlamp/core/hub/client';
import type { PairingRequest } from '@pitlamp/core/hub/pairing';
import { claimEvents, createRemoteAlerts } from '@pitlamp/core/hub/remoteAlerts';

import { useLocale } from '@/i18n/locale';
import type { Account } from '@/runtime/account';
import { currentPolicy, followPolicy } from '@/runtime/policy';
import type { Services } from '@/services/services';
import { selectLimits, useAccount } from '@/store/account';
import { useHub } from '@/store/hub';

interface Parts {
  services: Services;
  engine: Engine;
  account: Account;
}

const signedInAs = () => useAccount.getState().email;
const hasHubFeature = () => selectLimits(useAccount.getState()).features.includes('hub');

/** Tells the backend how to word this user's alerts and where to push them, when that changes. */
function createIntroduction({ services, account }: Parts) {
  let told = '';
  return async function introduce({ again = false } = {}) {
    const { language, format } = useLocale.getState();
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const body = { language, temperatureUnit: format.temperatureUnit, timeZone };
    const isWanted = !!signedInAs() && !!useHub.getState().link;
    const news = JSON.stringify([isWanted, signedInAs(), body]);
    if (news === told && !again) return;
    told = news;
    if (!isWanted) return;

    await account.call(remoteAlertsApi.setDelivery, { body });
    const device = await services.notifications.registerDevice();
    const registered =
      device && (await account.call(remoteAlertsApi.registerDevice, { body: device }));
    if (registered?.ok) useHub.setState({ isPushRegistered: true });
  };
}

export function createHubLink(parts: Parts) {
  const { services, engine, account } = parts;
  const { clock, backendUrl } = services;
  const backend = account.call;
  const introduce = createIntroduction(parts);

  const hub = createHubClient({
    engine,
    clock,
    secrets: services.secureStorage,
    policy: currentPolicy,
    mayReadHub: hasHubFeature,
    savedLink: useHub.getState().link,
    saveLink: (link) => useHub.setState({ link }),
    findPushed: async (eventIds) =>
      signedInAs() && useHub.getState().isPushRegistered
        ? claimEvents(eventIds, { backend, clock })
        : [],
  });
  const remoteAlerts = createRemoteAlerts({
    hub,
    clock,
    backend,
    session() {
      const { email, fromAccount } = useAccount.getState();
      return email && backendUrl && fromAccount?.tier === 'premium' ? { email, backendUrl } : null;
    },
  });
  followPolicy(() => void (hub.link() && hub.consult()));

  return {
    fleet: hub.fleet,
    watch: hub.watch,
    call: hub.call,
    consult: hub.consult,
    moveTo: remoteAlerts.moveTo,
    unpair: remoteAlerts.unpair,
    connectRemoteAlerts: remoteAlerts.connect,
    async pair(invitation: Omit<PairingRequest, 'phoneName'>) {
      const paired = await hub.pair({ ...invitation, phoneName: services.device.name });
      if (paired.ok) void remoteAlerts.connectNewHub();
      return paired;
    },
    start() {
      const keepInStep = () => void Promise.all([introduce(), remoteAlerts.connectIfFree()]);
      void introduce({ again: true });
      const stops = [hub.watch, useAccount, useLocale].map((store) => store.subscribe(keepInStep));
      return () => stops.forEach((stop) => stop());
    },
  };
}
