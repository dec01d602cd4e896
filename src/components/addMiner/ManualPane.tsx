/** The Manual tab: an address, and perhaps a port and a name. */
import { useTranslation } from 'react-i18next';

import { LoginPrompt } from '@/components/addMiner/LoginPrompt';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { ScreenBody } from '@/components/Screen';
import { useAccessAdvice } from '@/hooks/useLocalNetwork';
import type { useManualForm } from '@/hooks/useManualForm';
import { enrolFailureText } from '@/i18n/enrolText';

interface Props extends ReturnType<typeof useManualForm> {
  isDenied: boolean;
}

export function ManualPane({ control, enrolling, submit, isDenied }: Props) {
  const { t } = useTranslation();
  const accessAdvice = useAccessAdvice();
  const { failure, isPending } = enrolling;
  const isSilent = failure?.reason === 'timeout' || failure?.reason === 'unreachable';
  const field = { control, returnKeyType: 'done', onSubmitEditing: submit } as const;

  return (
    <ScreenBody>
      {isDenied && <Banner tone="caution" {...accessAdvice} />}
      <FormField
        {...field}
        name="address"
        keyboardType="numbers-and-punctuation"
        label={t('addMiner.address')}
        hint={t('addMiner.manual.addressHint')}
      />
      {failure && (
        <Banner
          tone="danger"
          title={enrolFailureText(failure)}
          body={isSilent ? t('addMiner.manual.checkAddress') : undefined}
        />
      )}
      <FormField {...field} name="port" inputMode="numeric" label={t('addMiner.manual.port')} />
      <FormField
        {...field}
        name="name"
        autoCapitalize="sentences"
        label={t('addMiner.manual.name')}
        hint={t('addMiner.manual.nameHint')}
      />
      <Button
        label={isPending ? t('addMiner.manual.checking') : t('common.save')}
        busy={isPending}
        onPress={submit}
      />
      <LoginPrompt {...enrolling} />
    </ScreenBody>
  );
}
