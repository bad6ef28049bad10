import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Share } from 'react-native';
import { pickFile, shareFile, sharePdf } from './deviceFiles';
import { openSqliteDatabase } from './openSqliteDatabase';
import type { Services } from './Services';

export const deviceServices: Services = {
  openDatabase: openSqliteDatabase,
  pickFile,
  shareFile,
  sharePdf,
  shareText: async (message) => {
    await Share.share({ message });
  },
  // A device without a vibrator rejects; the gesture works without the feedback.
  triggerHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  restartApp: () => reloadAppAsync(),
  generateId: randomUUID,
  getCurrentTime: Date.now,
};
