/** One miner that the scan found, and the button that adds it. */
import { formatAddress } from '@pitlamp/core/discovery/address';
import { minerAt, type EnrolFailure } from '@pitlamp/core/discovery/enrol';
import type { Sighting } from '@pitlamp/core/discovery/recognise';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoginPrompt } from '@/components/addMiner/LoginPrompt';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ROW_FRAME } from '@/components/Row';
import { Text } from '@/components/Text';
import { useEnrol } from '@/hooks/useEnrol';
import { useFleet } from '@/hooks/useFleet';
import { enrolFailureText } from '@/i18n/enrolText';

interface Props {
  sighting: Sighting;
  /** All miners are being added. */
  isQueued: boolean;
  /** Why that left this one out. */
  leftOut?: EnrolFailure;
}

export function SightingRow({ sighting, isQueued, leftOut }: Props) {
  const { t } = useTranslation();
  const enrolling = useEnrol();
  const { model, endpoint } = sighting;
  const address = formatAddress(endpoint);
  const isAdded = useFleet(({ miners }) => minerAt(miners, endpoint) !== undefined);
  const isBusy = isQueued || enrolling.isPending;
  const failure = !isAdded && !isBusy && (enrolling.failure ?? leftOut);

  return (
    <View role="group" aria-label={address} className={ROW_FRAME}>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {model}
        </Text>
        <Text variant="mono" tone="muted">
          {address}
        </Text>
        {failure && (
          <Text variant="caption" tone="danger" role="alert">
            {enrolFailureText(failure)}
          </Text>
        )}
      </View>
      {isAdded ? (
        <Badge tone="good" icon="checkmark" label={t('addMiner.scan.isAdded')} />
      ) : (
        <Button
          variant="secondary"
          label={t('addMiner.scan.add')}
          aria-label={t('addMiner.scan.addOne', { model, address })}
          busy={isBusy}
          onPress={() => enrolling.add({ where: sighting })}
        />
      )}
      <LoginPrompt {...enrolling} />
    </View>
  );
}
