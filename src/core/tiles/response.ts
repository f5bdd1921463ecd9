import type { TileResponse } from '@core/ports/tiles';

export interface Failure {
  reason: string;
  retryAt: number | null;
}

/** PNG, JPEG and WebP. */
const IMAGE_START = /^(\x89PNG|\xFF\xD8\xFF|RIFF[^]{4}WEBP)/;

function isImage(body: Uint8Array): boolean {
  return IMAGE_START.test(String.fromCharCode(...body.subarray(0, 12)));
}

/** The header holds either a number of seconds or a date. */
function retryTime(retryAfter: string | null, now: number): number | null {
  if (!retryAfter) return null;
  return /^\d+$/.test(retryAfter)
    ? now + Number(retryAfter) * 1000
    : Date.parse(retryAfter) || null;
}

function reasonFor(status: number): string {
  if (status === 429) return 'The map server is getting too many requests (HTTP 429).';
  if (status === 401 || status === 403)
    return `The map server refused the download (HTTP ${status}).`;
  if (status !== 200) return `The map server answered with an error (HTTP ${status}).`;
  return 'A page came in place of a map tile. On Wi-Fi, you may need to sign in.';
}

/** Some providers have no tiles for open sea, or outside their own country. */
export function isAbsent({ status }: TileResponse): boolean {
  return status === 204 || status === 404;
}

/** Why a response is not a tile. Null when it is one. */
export function failureOf({ status, retryAfter, body }: TileResponse, now: number): Failure | null {
  if (status === 200 && isImage(body)) return null;
  return { reason: reasonFor(status), retryAt: retryTime(retryAfter, now) };
}
