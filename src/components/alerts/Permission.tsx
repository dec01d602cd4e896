/** Whether notifications get through: a notice while they do not, and a way to try one. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/utils/toast';

const queryKey = ['notification-permission'];

export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifications, device } = useRuntime().services;
  const { data: permission, refetch } = useQuery({
    queryKey,
    queryFn: notifications.getPermission,
  });
  // The user changes it in the system's settings, and then comes back.
  useFocusEffect(
    useCallback(() => {
      void refetch();
      const subscription = AppState.addEventListener('change', () => void refetch());
      return () => subscription.remove();
    }, [refetch])
  );
  if (!permission || permission === 'granted') return null;

  const ask = () => notifications.requestPermission().then(() => refetch());
  return (
    <Banner
      tone="caution"
      icon="notifications-off-outline"
      title={t('alerts.permission.title')}
      body={t(`alerts.permission.${permission}`)}
      action={
        permission === 'askable'
          ? { label: t('alerts.permission.allow'), onPress: ask }
          : { label: t('common.openSettings'), onPress: device.openSettings }
      }
    />
  );
}

export function TestNotificationButton() {
  const { t } = useTranslation();
  const { notifications, newId } = useRuntime().services;
  const queries = useQueryClient();
  const test = useMutation({
    async mutationFn() {
      await notifications.requestPermission();
      const text = { title: t('alerts.test.title'), body: t('alerts.test.body') };
      return notifications.schedule({ ...text, id: newId(), minerId: null, isOnScreen: false });
    },
    onSettled(delivered) {
      if (delivered) showToast({ title: t('alerts.test.sent') });
      else
        showToast({
          tone: 'danger',
          title: t('alerts.test.failed'),
          body: t('alerts.test.advice'),
        });
      return queries.invalidateQueries({ queryKey });
    },
  });
  return (
    <Button
      variant="secondary"
      icon="notifications-outline"
      label={t('alerts.test.action')}
      busy={test.isPending}
      onPress={test.mutate}
    />
  );
}
