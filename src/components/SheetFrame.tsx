/**
 * An open sheet. It sits in a Modal, which keeps screen readers and the keyboard focus inside it
 * and closes it on Android's back button.
 */
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { ThemeScope } from '@/components/Theme';
import { useModalTurn } from '@/hooks/useModalTurn';

const MOTION = { duration: 150 };
const MAX_WIDTH = 576;

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-2xl border-t border-border bg-raised sm:border-x"
    />
  );
}

function Handle() {
  return (
    <View className="items-center pb-1 pt-2">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

export function SheetFrame({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, useWindowDimensions().width - MAX_WIDTH) / 2;
  const hasTurn = useModalTurn();
  // The keyboard of the screen below would cover the sheet, or spring back up after it.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      visible={hasTurn}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <GestureHandlerRootView>
            <BottomSheet
              enablePanDownToClose
              enableContentPanningGesture={false}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              containerStyle={{ marginHorizontal }}
              topInset={insets.top + 24}
              animationConfigs={MOTION}
              backdropComponent={Backdrop}
              backgroundComponent={Background}
              handleComponent={Handle}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
                  <View className="-mr-2 flex-row items-center gap-2">
                    <Text variant="heading" role="heading" className="flex-1">
                      {title}
                    </Text>
                    <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </GestureHandlerRootView>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
