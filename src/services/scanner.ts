/** The camera, as a reader of QR codes. */
import type { ComponentType } from 'react';

export interface ViewfinderProps {
  /** Called again and again while a code is in view. */
  onScan: (text: string) => void;
  /** The user does not let the app use the camera. */
  onRefused: () => void;
}

export interface ScannerService {
  /** Asks for the camera when it appears, and fills its parent with the picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
