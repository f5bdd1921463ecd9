import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

/** Android's Share arrives as this link, and the file is fetched separately. */
export function isShareLink(link: string): boolean {
  return /^[\w+.-]+:\/\/expo-sharing\b/.test(link);
}

/** Whether a link that opened the app is a file that another app handed over. */
export function isHandover(link: string): boolean {
  return /^(file|content):\/\//i.test(link) || isShareLink(link);
}

/** The router decodes a parameter more than once, which would break the % escapes in a URI. */
export function packLink(link: string): string {
  return toBase64url(utf8fromStringLoose(link));
}

export function unpackLink(packed: string): string {
  return utf8toStringLoose(fromBase64url(packed));
}
