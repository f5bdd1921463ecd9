import { unzipSync, type UnzipFileInfo } from 'fflate';

import { accept, messageOf, type Result } from '@core/result';

import { MAX_FILE_BYTES, tooLarge, unreadable } from './messages';

const SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZip(bytes: Uint8Array): boolean {
  return SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** The route file inside a KMZ or a zipped GPX. */
export function unpackRouteFile(
  zip: Uint8Array,
): Result<{ content: Uint8Array; otherFileCount: number }> {
  try {
    const files = listEntries(zip).filter(isRouteFile);
    const entry = files.find(({ name }) => name.toLowerCase() === 'doc.kml') ?? files[0];
    if (!entry) return unreadable('This zip holds no GPX or KML file.');
    // The library allocates the declared size and no more, so checking that size is enough.
    if (entry.originalSize > MAX_FILE_BYTES) return tooLarge('unpacks to', entry.originalSize);
    const unpacked = unzipSync(zip, { filter: ({ name }) => name === entry.name });
    return accept({
      content: unpacked[entry.name] ?? new Uint8Array(),
      otherFileCount: files.length - 1,
    });
  } catch (error) {
    return unreadable(`The zip is damaged (${messageOf(error)}).`);
  }
}

function listEntries(zip: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

function isRouteFile({ name }: UnzipFileInfo): boolean {
  // macOS adds a same-named twin of each file, which holds only Finder's notes.
  return /\.(kml|gpx)$/i.test(name) && !name.startsWith('__MACOSX/');
}
