/** The footer of a form whose edits are reviewed before they are sent. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';

interface Props {
  label: string;
  isEdited: boolean;
  canReview: boolean;
  onReview: () => unknown;
  onReset: () => unknown;
}

export function ReviewBar({ label, isEdited, canReview, onReview, onReset }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {isEdited && <Button label={t('controls.reset')} variant="secondary" onPress={onReset} />}
      <Button label={label} className="flex-1" disabled={!canReview} onPress={onReview} />
    </View>
  );
}
