import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { getSharedPayloads } from 'expo-sharing';

import { isShareLink } from '@core/formats/handover';
import type { FileInbox, IncomingFile } from '@core/ports/files';

function toIncoming(file: File, name: string): IncomingFile {
  return { name, sizeBytes: file.size, read: () => file.bytes() };
}

/** For a copy that the system made for us, and would otherwise keep for good. */
function toIncomingCopy(file: File, name: string): IncomingFile {
  return { ...toIncoming(file, name), release: async () => file.delete() };
}

/** iOS copies an opened file there, and may spell its path with or without `/private`. */
function isInInbox(file: File): boolean {
  const plain = ({ uri }: Directory) => uri.replace('file:///private/', 'file:///');
  const inbox = new Directory(Paths.document, 'Inbox');
  return file.uri.startsWith('file:') && plain(file.parentDirectory) === plain(inbox);
}

function sharedUri(): string {
  const [payload] = getSharedPayloads();
  if (!payload) throw new Error('The other app shared no file.');
  return payload.value;
}

/** A `content://` URI may end in an id such as "primary:Download/tour.gpx". */
function displayName(file: File): string {
  return file.name.replace(/^.*[/:]/, '');
}

export const fileInbox: FileInbox = {
  async pick() {
    // A narrower type greys out valid files on both systems.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const [asset] = assets ?? [];
    return asset ? toIncomingCopy(new File(asset.uri), asset.name) : null;
  },

  launchLink: getLinkingURL,

  async open(link) {
    // The process can outlive its screens, and the next ones would open this file again.
    clearInitialURL();
    const file = new File(isShareLink(link) ? sharedUri() : link);
    return isInInbox(file) ? toIncomingCopy(file, file.name) : toIncoming(file, displayName(file));
  },

  async listTransferred() {
    const files = Paths.document.list().filter((entry) => entry instanceof File);
    return files
      .filter((file) => /\.(gpx|kml|kmz|xml|zip)$/i.test(file.name))
      .map((file) => toIncoming(file, file.name));
  },
};
