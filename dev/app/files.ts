/** In a browser, sharing is a download. */
import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/services/files';

const download = (name: string, href: string) =>
  Object.assign(document.createElement('a'), { download: name, href }).click();

export const files: FileService = {
  async shareText({ name, mimeType, text }) {
    download(name, URL.createObjectURL(new Blob([text], { type: mimeType })));
  },
  async sharePicture({ name, view, sizePx }) {
    const { toPng } = await import('html-to-image');
    const size = { canvasWidth: sizePx, canvasHeight: sizePx, pixelRatio: 1 };
    download(name, await toPng(view as unknown as HTMLElement, { ...size, skipFonts: true }));
  },
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
