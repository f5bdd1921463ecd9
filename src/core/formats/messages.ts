import { refuse, type Refusal } from '@core/result';
import { bytesText, countText, numberText } from '@core/units/words';

export const MAX_FILE_BYTES = 32_000_000;

export function unreadable(cause: string): Refusal {
  return refuse(`File could not be read. ${cause}`);
}

export const NOT_A_ROUTE_FILE = unreadable('It is not a GPX, KML or KMZ file.');

export function tooLarge(verb: 'is' | 'unpacks to', bytes: number): Refusal {
  return refuse(`This file ${verb} ${bytesText(bytes)}. The limit is ${MAX_FILE_BYTES / 1e6} MB.`);
}

export function tooMany(noun: string, count: number, limit: number): Refusal {
  return refuse(`This file has ${countText(count, noun)}. The limit is ${numberText(limit)}.`);
}
