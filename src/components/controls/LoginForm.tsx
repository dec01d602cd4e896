/** Asks for a miner's own login. */
import { zodResolver } from '@hookform/resolvers/zod';
import { failureOf, type Obstacle } from '@pitlamp/core/control/model';
import { loginSchema, type Login } from '@pitlamp/core/firmware/driver';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { useRuntime } from '@/hooks/useRuntime';

export function wantsLogin(obstacle: Obstacle | null) {
  const reason = failureOf(obstacle)?.reason;
  return reason === 'login-needed' || reason === 'login-refused';
}

interface Props {
  miner: Pick<Miner, 'driverId'>;
  /** Left out, it is the factory login, which many owners never change. */
  initial?: Login;
  busy?: boolean;
  onSubmit: (login: Login) => unknown;
}

export function LoginForm({ miner, initial, busy, onSubmit }: Props) {
  const { t } = useTranslation();
  const driver = useRuntime().client.drivers.find(({ id }) => id === miner.driverId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(loginSchema, { error: () => t('controls.login.tooLong') }),
    defaultValues: initial ?? driver?.login?.factory ?? { user: '', password: '' },
  });
  const submit = handleSubmit(({ user, password }) => onSubmit({ user: user.trim(), password }));
  return (
    <>
      <FormField control={control} name="user" label={t('controls.login.user')} />
      <FormField
        secureTextEntry
        control={control}
        name="password"
        label={t('controls.login.password')}
        hint={t('controls.login.hint')}
        onSubmitEditing={() => busy || submit()}
      />
      <Button label={t('controls.login.submit')} busy={busy} onPress={submit} />
    </>
  );
}
