import { getDocumentAsync } from 'expo-document-picker';

import type { CuePlayer } from '@core/ports/cues';
import type { FileInbox, FileOutbox, GpxFile } from '@core/ports/files';
import type { Services } from '@core/ports/services';

import { browserTileStore } from './tiles';

const inbox: FileInbox = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    const read = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, sizeBytes: file.size, read };
  },
  launchLink: () => null,
  open: () => Promise.reject(new Error('No app can hand a file to a browser.')),
  listTransferred: async () => [],
};

function download({ baseName, text }: GpxFile): string {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = `${baseName}.gpx`;
  link.click();
  return link.download;
}

const outbox: FileOutbox = {
  share: async (file) => void download(file),
  mail: async (file) => void download(file),
  saveToFolder: async (file) => download(file),
  saveForComputer: null,
};

const cuePlayer: CuePlayer = {
  onScreen: async ({ text }) => console.info(`Haptic: ${text}`),
  inBackground: async ({ text }) => console.info(`Notification: ${text}`),
};

/** In place of what a browser lacks. */
export const browserServices = {
  inbox,
  outbox,
  cuePlayer,
  askToNotify: () => Promise.resolve(),
  tileStore: browserTileStore,
} satisfies Partial<Services>;
