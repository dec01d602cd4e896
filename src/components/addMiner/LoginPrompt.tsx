/** Asks for the login of a miner that is being added. */
import { formatAddress } from '@pitlamp/core/discovery/address';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { LoginForm } from '@/components/controls/LoginForm';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Enrolling } from '@/hooks/useEnrol';
import { enrolFailureText } from '@/i18n/enrolText';

export function LoginPrompt({ locked, failure, isPending, logIn, closePrompt }: Enrolling) {
  const { t } = useTranslation();
  if (!locked) return null;
  return (
    <Sheet open title={t('addMiner.login.title', { model: locked.model })} onClose={closePrompt}>
      <Text tone="muted">
        {t('addMiner.login.body', { address: formatAddress(locked.endpoint) })}
      </Text>
      {failure && failure.reason !== 'login-needed' && (
        <Banner tone="danger" title={enrolFailureText(failure)} />
      )}
      <LoginForm
        miner={{ driverId: locked.driver.id }}
        initial={{ user: locked.driver.login?.factory?.user ?? '', password: '' }}
        busy={isPending}
        onSubmit={logIn}
      />
    </Sheet>
  );
}
