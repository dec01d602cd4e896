/** A camera with no lens: its buttons say what it is pointed at. */
import { useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import type { ScannerService, ViewfinderProps } from '@/services/scanner';

import { askWorld } from './world';

function Viewfinder({ onScan, onRefused }: ViewfinderProps) {
  useEffect(() => {
    void askWorld<boolean>('hub.cameraAllowed').then((isAllowed) => isAllowed || onRefused());
  }, [onRefused]);

  return (
    <View className="flex-1 items-center justify-center gap-2">
      <Button
        variant="secondary"
        label="Aim at the hub"
        onPress={async () => onScan(await askWorld<string>('hub.invitation'))}
      />
      <Button variant="secondary" label="Aim at a menu" onPress={() => onScan('Soup of the day')} />
    </View>
  );
}

export const scanner: ScannerService = { Viewfinder };
