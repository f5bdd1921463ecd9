import { Directory, File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileOutbox, GpxFile } from '@core/ports/files';
import { messageOf } from '@core/result';

const MIME_TYPE = 'application/gpx+xml';

/** Gives the URI of a copy in the cache, which the system clears in its own time. */
function stage({ baseName, text }: GpxFile): string {
  const file = new File(Paths.cache, `${baseName}.gpx`);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

async function share(gpx: GpxFile): Promise<void> {
  const options = { mimeType: MIME_TYPE, UTI: 'com.topografix.gpx', dialogTitle: gpx.title };
  await shareAsync(stage(gpx), options);
}

function unusedName(directory: Directory, baseName: string): string {
  const taken = new Set(directory.list().map((entry) => entry.name.toLowerCase()));
  let name = `${baseName}.gpx`;
  for (let copy = 2; taken.has(name.toLowerCase()); copy += 1) name = `${baseName}-${copy}.gpx`;
  return name;
}

function saveIn(directory: Directory, { baseName, text }: GpxFile): string {
  const name = unusedName(directory, baseName);
  const file = directory.createFile(name, MIME_TYPE);
  try {
    file.write(text);
  } catch (error) {
    // Half a file would pass for a backup.
    file.delete();
    throw error;
  }
  return name;
}

/** Both systems reject when the user closes the picker. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/cancelled/i.test(messageOf(error))) return null;
    throw error;
  }
}

export const fileOutbox: FileOutbox = {
  share,

  async mail(gpx) {
    if (!(await MailComposer.isAvailableAsync())) return share(gpx);
    await MailComposer.composeAsync({ subject: gpx.title, attachments: [stage(gpx)] });
  },

  async saveToFolder(gpx) {
    const directory = await pickDirectory();
    return directory && saveIn(directory, gpx);
  },

  // Finder shows the app's Documents folder, but the folder picker does not offer it.
  saveForComputer: Platform.OS === 'ios' ? async (gpx) => saveIn(Paths.document, gpx) : null,
};
