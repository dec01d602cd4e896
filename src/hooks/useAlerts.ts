/** What the alert screens share: wording, the way to an alert's miner, and saving a choice. */
import { createAlertWording } from '@pitlamp/core/alerts/wording';
import type { Fleet, FleetResult } from '@pitlamp/core/fleet/fleet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { fleetFailureText } from '@/i18n/failures';
import { useLocale } from '@/i18n/locale';
import { showToast } from '@/utils/toast';

export function useAlertWording() {
  const { language, format } = useLocale();
  return useMemo(
    () => createAlertWording(language, format.temperatureUnit, format.locale),
    [language, format]
  );
}

/** Opens a miner or, where there is no such miner, the list of events. */
export function useOpenAlert() {
  const { fleet } = useRuntime();
  const navigation = useNavigation();
  return useCallback(
    (minerId: string | null) => {
      const miner = fleet.state.getState().miners.find(({ id }) => id === minerId);
      if (miner) navigation.navigate('MinerDetail', { minerId: miner.id });
      else navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
    },
    [fleet, navigation]
  );
}

/** Makes an edit that takes one tap. If it fails, the control stays as it was and a toast says why. */
export function useQuickEdit() {
  const { fleet } = useRuntime();
  return async (edit: (fleet: Fleet) => FleetResult) => {
    const edited = await edit(fleet);
    if (!edited.ok) showToast({ tone: 'danger', title: fleetFailureText(edited.error) });
    return edited.ok;
  };
}
