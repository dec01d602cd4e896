/** Keeps found blocks on the Dashboard until they are dismissed. */
import { isUndismissedBlock } from '@pitlamp/core/alerts/log';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { ALERT_LOOKS } from '@/components/alerts/look';
import { Banner } from '@/components/Banner';
import { useAlertWording, useOpenAlert, useQuickEdit } from '@/hooks/useAlerts';
import { useFleet } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';

export function BlockBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const word = useAlertWording();
  const open = useOpenAlert();
  const edit = useQuickEdit();
  const blocks = useFleet(useShallow(({ events }) => events.filter(isUndismissedBlock)));
  const [latest] = blocks;
  if (!latest) return null;

  async function dismiss() {
    for (const { id } of blocks) if (!(await edit((fleet) => fleet.dismissEvent(id)))) return;
  }

  const { title, body } = word([latest]);
  const noticed = t('alerts.block.noticed', { time: format.dateTime(latest.occurredAt) });
  const content =
    blocks.length === 1
      ? { title, body: `${noticed} ${body}` }
      : {
          title: t('alerts.block.several', { count: blocks.length }),
          body: `${title} ${noticed}`,
          action: { label: t('alerts.block.seeAll'), onPress: () => open(null) },
        };
  return <Banner {...ALERT_LOOKS['block-found']} {...content} onDismiss={dismiss} />;
}
