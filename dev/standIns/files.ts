import { strToU8 } from 'fflate';

import type { FileInbox, IncomingFile } from '@core/ports/files';

export function fileOf(name: string, content: string | Uint8Array): IncomingFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, sizeBytes: bytes.length, read: async () => bytes };
}

/** Files that a test puts where the app will look for them. */
export function createFiles() {
  const files = {
    /** What the user chooses in the picker. */
    picked: null as IncomingFile | null,
    launchLink: null as string | null,
    byLink: new Map<string, IncomingFile>(),
    transferred: [] as IncomingFile[],
  };

  const inbox: FileInbox = {
    pick: async () => files.picked,
    launchLink: () => files.launchLink,
    async open(link) {
      const file = files.byLink.get(link);
      if (!file) throw new Error('No such file.');
      return file;
    },
    listTransferred: async () => files.transferred,
  };

  return { files, services: { inbox } };
}
