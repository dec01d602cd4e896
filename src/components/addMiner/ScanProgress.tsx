/** How far a running scan has come, and the way to stop it. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Scan } from '@/hooks/useScan';

export function ScanProgress({ scan, onStop }: { scan: Scan; onStop: () => void }) {
  const { t } = useTranslation();
  const { pass, asked, total } = scan.progress;
  const title = t('addMiner.scan.progress', { subnet: scan.subnet });
  const passesDone = pass === 'quick' ? 0 : 1;

  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <ProgressBar label={title} value={(passesDone + asked / total) / 2} />
      <View className="flex-row items-center gap-3">
        <Text variant="caption" tone="muted" className="flex-1">
          {t(`addMiner.scan.${pass}`, { asked, total })}
        </Text>
        <Button variant="secondary" label={t('common.cancel')} onPress={onStop} />
      </View>
    </Card>
  );
}
