/** A bottom sheet, and the one that asks before something is done. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useLoaded } from '@/hooks/useLoaded';

// The gesture and animation libraries are large, and the first screen does not need them.
const loadFrame = () => import('@/components/SheetFrame');

interface SheetProps extends PropsWithChildren {
  title: string;
  open: boolean;
  onClose: () => void;
}

/** A modal covers every screen, so a sheet closes when another screen opens over its own. */
function OpenSheet({ onClose, ...props }: Omit<SheetProps, 'open'>) {
  const Frame = useLoaded('sheet', loadFrame).data?.SheetFrame;
  const screenIsInFront = useIsFocused();
  useEffect(() => {
    if (!screenIsInFront) onClose();
  }, [screenIsInFront, onClose]);
  return screenIsInFront && Frame && <Frame onClose={onClose} {...props} />;
}

export const Sheet = ({ open, ...props }: SheetProps) => open && <OpenSheet {...props} />;

interface ConfirmSheetProps extends SheetProps {
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  destructive?: boolean;
  busy?: boolean;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  busy,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{body}</Text>
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
