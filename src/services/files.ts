/** Files that leave or enter the app through the system's share sheet and picker. */
import type { View } from 'react-native';

export interface FileService {
  shareText(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Shares a square PNG of a view. */
  sharePicture(picture: { name: string; view: View; sizePx: number }): Promise<void>;
  /** Resolves with `null` if the user picks nothing. The size comes first, to refuse a huge file unread. */
  pick(): Promise<{ sizeBytes: number; readText(): Promise<string> } | null>;
}
