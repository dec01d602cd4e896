/** The ways in which remote alerts reach the user, and a test of them. */
import { remoteAlertsApi, type Delivery, type RemoteAlerts } from '@pitlamp/core/contracts/relay';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup, Section } from '@/components/Card';
import { SwitchRow } from '@/components/Row';
import { answerOf } from '@/hooks/useRemoteAlerts';
import { useRuntime } from '@/hooks/useRuntime';
import { useAccount } from '@/store/account';

interface Props {
  status: RemoteAlerts;
  onSaved: (status: RemoteAlerts) => void;
}

function whyNoPush({ pushAvailable, deviceRegistered }: RemoteAlerts) {
  if (!pushAvailable) return 'noGateway';
  return deviceRegistered ? null : 'noToken';
}

function TestButton({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const test = useMutation({ mutationFn: () => account.call(remoteAlertsApi.sendTest, {}) });
  const outcome = test.data;
  return (
    <>
      <Button
        variant="secondary"
        icon="paper-plane-outline"
        label={t('hub.remote.test.send')}
        busy={test.isPending}
        disabled={disabled}
        onPress={test.mutate}
      />
      {outcome?.ok === true && <Banner tone="good" title={t('hub.remote.test.sent')} />}
      {outcome?.ok === false && (
        <Banner
          tone="danger"
          title={t(
            `hub.remote.test.${outcome.error.code === 'rate-limited' ? 'limited' : 'failed'}`
          )}
        />
      )}
    </>
  );
}

export function Channels({ status, onSaved }: Props) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const email = useAccount((state) => state.email ?? undefined);
  const saving = useMutation({
    mutationFn: (body: Partial<Delivery>) =>
      answerOf(account.call(remoteAlertsApi.setDelivery, { body })),
    onSuccess: (saved) => onSaved(saved),
    scope: { id: 'delivery' },
  });
  const { byEmail, byPush } = { ...status, ...(saving.isPending && saving.variables) };
  const noPush = whyNoPush(status);
  const isSilent = status.channels.length === 0;

  return (
    <>
      <Section
        title={t('hub.remote.channels.section')}
        footnote={
          noPush && status.channels.includes('email')
            ? t(`hub.remote.channels.${noPush}`)
            : undefined
        }
      >
        <RowGroup>
          <SwitchRow
            icon="mail-outline"
            label={t('hub.remote.channels.email')}
            hint={email}
            value={byEmail}
            onChange={(on) => saving.mutate({ byEmail: on })}
          />
          <SwitchRow
            icon="notifications-outline"
            label={t('hub.remote.channels.push')}
            value={byPush}
            onChange={(on) => saving.mutate({ byPush: on })}
          />
        </RowGroup>
        {saving.isError && <Banner tone="danger" title={t('hub.remote.channels.saveFailed')} />}
        {isSilent && <Banner tone="caution" title={t('hub.remote.channels.none')} />}
      </Section>
      <TestButton disabled={isSilent} />
    </>
  );
}
