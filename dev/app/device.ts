/** A browser in the phone's place. Its "system settings" are the workbench. */
import type { DeviceService } from '@/services/device';

const nothingToUndo = () => () => undefined;

export const device: DeviceService = {
  name: 'Browser',
  async openSettings() {
    window.open('/workbench');
  },
  keepAwake: nothingToUndo,
  turnSideways: nothingToUndo,
};
