/** Says who is watching the miners, once there is a hub that could. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatusDot } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFleet } from '@/hooks/useFleet';
import { useHubStanding } from '@/hooks/useWatch';
import { useHub } from '@/store/hub';

export function WatcherLine() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaired = useHub(({ link }) => link !== null);
  const isAway = useFleet(({ away }) => away);
  const { standing, tone } = useHubStanding();
  if (!isPaired) return null;

  return (
    <Touchable className="flex-row items-center gap-2" onPress={() => navigation.navigate('Hub')}>
      <StatusDot tone={tone} />
      <Text variant="caption" tone="muted" className="shrink">
        {t(`hub.watcher.${isAway && tone === 'caution' ? 'nobody' : standing}`)}
      </Text>
      <Icon name="chevron-forward" size={14} tone="muted" />
    </Touchable>
  );
}
