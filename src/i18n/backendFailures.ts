/** Words a failed call to the backend. */
import type { CallFailure } from '@pitlamp/core/http/caller';
import { t } from 'i18next';

import { account } from '@/i18n/locales/en/account';

const isWorded = (code: string): code is keyof typeof account.failure =>
  Object.hasOwn(account.failure, code);

export const backendFailureText = ({ code }: Pick<CallFailure, 'code'>) =>
  t(`account.failure.${isWorded(code) ? code : 'unreachable'}`);
