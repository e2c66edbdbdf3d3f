import { getDocumentAsync } from 'expo-document-picker';
import type { SharingService } from '@/lib/services/services';

/** Stands in for the share sheet with the browser's dialog, download and file chooser. */
export const browserSharing: SharingService = {
  shareText: async (text) => window.alert(text),
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
