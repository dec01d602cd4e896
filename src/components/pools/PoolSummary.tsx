/** One pool at a glance: its address, its worker and its badges. */
import type { PoolLine } from '@pitlamp/core/control/model';
import { splitStratumUrl } from '@pitlamp/core/firmware/stratum';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { poolAddressText } from '@/i18n/controlText';

interface Props extends PoolLine {
  isActive: boolean;
  needsPassword?: boolean;
}

export function PoolSummary({ url, worker, isActive, needsPassword = false }: Props) {
  const { t } = useTranslation();
  const address = splitStratumUrl(url);
  const tls = address?.tls === true;
  return (
    <View className="gap-1">
      <Text variant="caption" className="font-semibold">
        {poolAddressText(address ? `${address.host}:${address.port}` : url)}
      </Text>
      <Text variant="small" tone="muted" className="font-mono">
        {worker}
      </Text>
      {(isActive || tls || needsPassword) && (
        <View className="flex-row flex-wrap gap-1">
          {isActive && <Badge tone="good" label={t('pools.inUse')} />}
          {tls && <Badge icon="lock-closed" label={t('pools.tls')} />}
          {needsPassword && <Badge tone="caution" label={t('pools.needsPassword')} />}
        </View>
      )}
    </View>
  );
}
