import type { SharedFile, SharingService } from '@/lib/services/services';

import { createFaultInjector } from './faults';

export function createFakeSharing() {
  const faults = createFaultInjector<keyof SharingService>();
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  /** The contents that successive `pickFile` calls return. When it is empty, the user cancels. */
  const queuedFileContents: string[] = [];

  const sharing: SharingService = {
    async shareText(text) {
      faults.throwIfFailing('shareText');
      sharedTexts.push(text);
    },
    async shareFile(file) {
      faults.throwIfFailing('shareFile');
      sharedFiles.push(file);
    },
    async pickFile() {
      faults.throwIfFailing('pickFile');
      const content = queuedFileContents.shift();
      if (content === undefined) return null;
      return { byteCount: new TextEncoder().encode(content).length, readText: async () => content };
    },
  };
  return { ...sharing, faults, sharedTexts, sharedFiles, queuedFileContents };
}
