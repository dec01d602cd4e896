/** What can be done with the fleet as a whole. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useLimits } from '@/hooks/useTier';

export function FleetMenu() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { features } = useLimits();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('dashboard.more')}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('dashboard.more')} open={open} onClose={() => setOpen(false)}>
        <RowGroup>
          <Row
            icon="analytics-outline"
            label={t('dashboard.history')}
            onPress={() => navigate('History')}
          />
          <Row
            icon="swap-vertical-outline"
            label={t('dashboard.arrange.title')}
            onPress={() => navigate('Arrange')}
          />
          <Row
            icon="layers-outline"
            label={t('dashboard.bulkChange')}
            locked={!features.includes('bulk-changes')}
            onPress={() => navigate('BulkChange')}
          />
          <Row
            icon="share-outline"
            label={t('dashboard.share.title')}
            onPress={() => navigate('ShareCard')}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
