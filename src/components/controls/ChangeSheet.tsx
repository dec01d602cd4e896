/** Takes one change from its preview to its outcome, asking for a login or a code on the way. */
import type { Change } from '@pitlamp/core/control/control';
import { failureOf, type Outcome } from '@pitlamp/core/control/model';
import type { Credentials } from '@pitlamp/core/control/visits';
import { tookHold, type Written } from '@pitlamp/core/control/writePath';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChangePreview } from '@/components/controls/ChangePreview';
import { CodeForm } from '@/components/controls/CodeForm';
import { LoginForm, wantsLogin } from '@/components/controls/LoginForm';
import { newsOf } from '@/components/controls/Outcome';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useApply } from '@/hooks/useControl';
import { usePalette } from '@/hooks/useTheme';
import { buzz } from '@/utils/haptics';
import { showToast } from '@/utils/toast';

interface Props {
  miner: Miner;
  change: Change;
  /** Moves on to another change, or closes the sheet. */
  onChange: (next: Change | null) => void;
  onWritten?: (written: Written) => void;
}

const mayNeedRestart = (outcome: Outcome) =>
  outcome.status === 'needs-restart' ||
  (outcome.status === 'applied' && outcome.replyLost === true);

function useSend({ miner, change, onWritten }: Props) {
  const apply = useApply();
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  return useMutation({
    mutationFn: (credentials: Credentials) => apply(miner.id, change, credentials),
    gcTime: 0,
    onSuccess(written) {
      buzz(tookHold(written) ? 'success' : 'error');
      onWritten?.(written);
      const news = newsOf(written);
      if (!isShown.current) showToast({ ...news, title: `${miner.name}: ${news.title}` });
    },
  });
}

function Sending({ change }: Pick<Props, 'change'>) {
  const { t } = useTranslation();
  return (
    <View role="status" aria-live="polite" className="items-center gap-2 py-8">
      <ActivityIndicator aria-hidden color={usePalette().text} />
      <Text className="text-center">
        {t(change.kind === 'restart' ? 'controls.confirm.restarting' : 'controls.confirm.sending')}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {t('controls.confirm.canClose')}
      </Text>
    </View>
  );
}

function Steps(props: Props) {
  const { miner, change, onChange } = props;
  const { t } = useTranslation();
  const { mutate: send, data: written, isPending } = useSend(props);
  if (isPending) return <Sending change={change} />;
  if (!written)
    return <ChangePreview minerId={miner.id} change={change} onConfirm={() => send({})} />;

  const obstacle = written.ok ? null : written.error;
  const wantsCode = failureOf(obstacle)?.reason === 'code-needed';
  if (wantsCode || wantsLogin(obstacle)) {
    return (
      <>
        <Banner tone="caution" icon="key-outline" title={newsOf(written).body} />
        {wantsCode ? (
          <CodeForm onSubmit={(oneTimeCode) => send({ oneTimeCode })} />
        ) : (
          <LoginForm miner={miner} onSubmit={(login) => send({ login })} />
        )}
      </>
    );
  }
  return (
    <>
      <Banner {...newsOf(written)} />
      {written.ok && change.kind !== 'trial' && mayNeedRestart(written.value) && (
        <Button label={t('controls.restartNow')} onPress={() => onChange({ kind: 'restart' })} />
      )}
      <Button label={t('common.done')} variant="secondary" onPress={() => onChange(null)} />
    </>
  );
}

export function ChangeSheet({
  change,
  ...props
}: Omit<Props, 'change'> & { change: Change | null }) {
  const { t } = useTranslation();
  if (!change) return null;
  const title = t(`controls.confirm.title.${change.kind}`, { name: props.miner.name });
  return (
    <Sheet open title={title} onClose={() => props.onChange(null)}>
      <Steps key={change.kind} change={change} {...props} />
    </Sheet>
  );
}
