/** Saves the fleet and the user's choices to a file, and restores them from one. */
import { useTranslation } from 'react-i18next';

import { RestoreReview } from '@/components/backup/RestoreReview';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useOpenBackup, useSaveBackup } from '@/hooks/useBackup';
import type { ScreenProps } from '@/types/navigation';
import { showToast } from '@/utils/toast';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const saving = useSaveBackup();
  const opening = useOpenBackup();

  function showFleet() {
    showToast({ title: t('backup.restored') });
    navigation.popTo('Tabs', { screen: 'Dashboard' });
  }

  if (opening.data) {
    return <RestoreReview backup={opening.data} onRestored={showFleet} onCancel={opening.reset} />;
  }
  return (
    <Screen title={t('backup.title')}>
      <Section title={t('backup.save.title')} footnote={t('backup.save.footnote')}>
        <Card>
          <Text>{t('backup.save.body')}</Text>
          {saving.isError && <Banner tone="danger" title={t('common.shareFailed')} />}
          <Button
            icon="share-outline"
            label={t('backup.save.action')}
            busy={saving.isPending}
            onPress={() => saving.mutate()}
          />
        </Card>
      </Section>
      <Section title={t('backup.open.title')} footnote={t('backup.open.footnote')}>
        <Card>
          <Text>{t('backup.open.body')}</Text>
          {opening.error && (
            <Banner tone="danger" title={t('backup.open.refused')} body={opening.error.message} />
          )}
          <Button
            variant="secondary"
            icon="document-outline"
            label={t('backup.open.action')}
            busy={opening.isPending}
            onPress={() => opening.mutate()}
          />
        </Card>
      </Section>
    </Screen>
  );
}
