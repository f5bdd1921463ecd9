import { getDocumentAsync } from 'expo-document-picker';

import type { FileInbox } from '@core/ports/files';
import type { Services } from '@core/ports/services';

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

/** In place of what a browser lacks. */
export const browserServices = { inbox } satisfies Partial<Services>;
