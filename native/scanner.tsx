/** QR codes through the phone's back camera. */
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerService, ViewfinderProps } from '@/services/scanner';

function Viewfinder({ onScan, onRefused }: ViewfinderProps) {
  const [permission, requestPermission] = useCameraPermissions();
  const ask = useEffectEvent(async () => {
    if (!(await requestPermission()).granted) onRefused();
  });
  useEffect(() => void ask(), []);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const scanner: ScannerService = { Viewfinder };
