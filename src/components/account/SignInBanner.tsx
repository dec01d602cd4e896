/** Asks the user to sign in again once the backend has ended their session. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAccount } from '@/store/account';

export function SignInBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useAccount(({ expiredEmail }) => expiredEmail !== null);
  if (!hasExpired) return null;
  return (
    <Banner
      tone="caution"
      icon="person-circle-outline"
      title={t('account.expired.title')}
      body={t('account.expired.body')}
      action={{ label: t('account.signIn.title'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
