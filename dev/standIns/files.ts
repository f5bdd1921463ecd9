import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { FileInbox, FileOutbox, GpxFile, IncomingFile } from '@core/ports/files';

export function fileOf(name: string, content: string | Uint8Array): IncomingFile {
  const bytes = typeof content === 'string' ? utf8fromStringLoose(content) : content;
  return { name, sizeBytes: bytes.length, read: async () => bytes };
}

/** Files that a test puts where the app will look for them, and those that the app sends out. */
export function createFiles() {
  const files = {
    /** What the user chooses in the picker. */
    picked: null as IncomingFile | null,
    launchLink: null as string | null,
    byLink: new Map<string, IncomingFile>(),
    transferred: [] as IncomingFile[],
    sent: [] as (GpxFile & { by: keyof FileOutbox })[],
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

  function send(by: keyof FileOutbox, file: GpxFile): string {
    files.sent.push({ ...file, by });
    return `${file.baseName}.gpx`;
  }

  const outbox: FileOutbox = {
    share: async (file) => void send('share', file),
    mail: async (file) => void send('mail', file),
    saveToFolder: async (file) => send('saveToFolder', file),
    saveForComputer: async (file) => send('saveForComputer', file),
  };

  return { files, services: { inbox, outbox } };
}
