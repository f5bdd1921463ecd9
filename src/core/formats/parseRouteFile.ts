import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { accept, type Result } from '@core/result';

import { NOT_A_ROUTE_FILE } from './messages';
import { readGpx } from './readGpx';
import { readKml } from './readKml';
import type { RouteFile } from './routeFile';
import { parseXml } from './xml';
import { isZip, unpackRouteFile } from './zip';

export function decodeText(bytes: Uint8Array): string {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8', maxBytes: 100 });
  return new TextDecoder(encoding).decode(bytes);
}

/** The content decides the format: other apps hand files over under any name and type. */
export function parseRouteFile(bytes: Uint8Array): Result<RouteFile> {
  if (!isZip(bytes)) return parseDocument(bytes);
  const unpacked = unpackRouteFile(bytes);
  if (!unpacked.ok) return unpacked;
  const { content, otherFileCount } = unpacked.value;
  const parsed = parseDocument(content);
  return parsed.ok ? accept({ ...parsed.value, otherFileCount }) : parsed;
}

function parseDocument(bytes: Uint8Array): Result<RouteFile> {
  const root = parseXml(decodeText(bytes));
  if (!root.ok) return root;
  if (root.value.tag === 'gpx') return accept(readGpx(root.value));
  if (['kml', 'Document', 'Folder'].includes(root.value.tag)) return accept(readKml(root.value));
  return NOT_A_ROUTE_FILE;
}
