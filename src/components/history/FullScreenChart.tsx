/** The chart on the whole screen, turned sideways where the phone allows it. */
import type { HistoryRange } from '@pitlamp/core/history/model';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/Button';
import { SeriesChart } from '@/components/charts/SeriesChart';
import { RangePicker } from '@/components/history/RangePicker';
import { SeriesFigures } from '@/components/history/SeriesFigures';
import { Text } from '@/components/Text';
import { ThemeScope } from '@/components/Theme';
import { useRuntime } from '@/hooks/useRuntime';
import type { SeriesState } from '@/hooks/useSeries';

interface Props {
  title: string;
  state: SeriesState;
  onRangeChange: (range: HistoryRange) => void;
  onClose: () => void;
}

export function FullScreenChart({ title, state, onRangeChange, onClose }: Props) {
  const { t } = useTranslation();
  const { device } = useRuntime().services;
  const { top, right, bottom, left } = useSafeAreaInsets();
  useEffect(() => device.turnSideways(), [device]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <View
          className="flex-1 bg-page"
          style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          <View className="flex-1 gap-2 px-4 pb-3 pt-1">
            <View className="-mr-2.5 flex-row items-center gap-2">
              <Text variant="heading" role="heading" numberOfLines={1} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <SeriesChart state={state} className="flex-1" />
            <SeriesFigures state={state} />
            <RangePicker value={state.query.range} onChange={onRangeChange} />
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
