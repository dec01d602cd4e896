/** The form that edits a miner, and leaves the screen once it is saved. */
import { zodResolver } from '@hookform/resolvers/zod';
import { formatAddress } from '@pitlamp/core/discovery/address';
import { revise } from '@pitlamp/core/discovery/enrol';
import { editMinerForm } from '@pitlamp/core/discovery/forms';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFleet } from '@/hooks/useFleet';
import { useRuntime } from '@/hooks/useRuntime';
import { enrolFailureText, formProblemText } from '@/i18n/enrolText';
import { loginMayHelp } from '@/utils/loginMayHelp';

export function useEditMinerForm(miner: Miner) {
  const navigation = useNavigation();
  const { client, fleet, services } = useRuntime();
  const { name, coin } = miner;
  const gate = client.drivers.find(({ id }) => id === miner.driverId)?.login;
  // A miner that no longer answers as its firmware may have been given one that has a login.
  const pollFailure = useFleet(({ vitals }) => vitals[miner.id]?.failure);
  const mayBeReflashed = !!pollFailure && pollFailure.reason !== 'timeout';
  // Most owners have no login, so its fields stay folded until they are wanted.
  const [showsLogin, setShowsLogin] = useState(false);
  if (!showsLogin && pollFailure && loginMayHelp(pollFailure)) setShowsLogin(true);
  const user = gate?.factory?.user ?? '';
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(editMinerForm(formProblemText)),
    defaultValues: { name, coin, address: formatAddress(miner), user, password: '' },
  });
  const { isDirty, dirtyFields, isSubmitting, isSubmitSuccessful, errors } = formState;

  const save = handleSubmit(async ({ address, login, ...edit }) => {
    const change = {
      ...edit,
      // The miner may have been followed to a new address since the form was filled.
      ...(dirtyFields.address && { address }),
      ...((dirtyFields.user || dirtyFields.password) && { login }),
    };
    const saved = await revise({ client, fleet, secrets: services.secureStorage }, miner, change);
    if (saved.ok) return;
    const { by, reason } = saved.error;
    const message = enrolFailureText(saved.error);
    if (reason === 'login-needed' || reason === 'login-refused') {
      setShowsLogin(true);
      setError('password', { message });
    } else {
      setError(by === 'miner' || reason === 'duplicate' ? 'address' : 'root', { message });
    }
  });

  // In an effect, so that the question about unsaved text has been lifted by then.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  return {
    control,
    isSubmitting,
    submit: () => isSubmitting || save(),
    isUnsaved: isDirty && !isSubmitSuccessful,
    failure: errors.root?.message,
    hasLogin: gate !== undefined || mayBeReflashed,
    showsLogin,
    showLogin: () => setShowsLogin(true),
  };
}
