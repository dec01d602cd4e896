/** Short news at the top of the screen. Errors that need an answer belong in a Banner. */
import Toast from 'react-native-toast-message';

interface News {
  title: string;
  body?: string;
  tone?: 'muted' | 'good' | 'caution' | 'danger';
  onPress?: () => void;
}

export function showToast({ title, body, tone = 'good', onPress }: News) {
  Toast.show({
    type: tone,
    text1: title,
    text2: body,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}
