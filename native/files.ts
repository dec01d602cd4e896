/** The system's share sheet and document picker. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { FileService } from '@/services/files';

export const files: FileService = {
  async shareText({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePicture({ view, sizePx }) {
    // The capture is measured in points on iOS and in pixels on Android.
    const size = Platform.OS === 'ios' ? sizePx / PixelRatio.get() : sizePx;
    const uri = await captureRef(view, { format: 'png', width: size, height: size });
    await shareAsync(uri, { mimeType: 'image/png' });
  },
  async pick() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
