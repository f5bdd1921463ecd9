import type { Position } from '@core/geo/position';
import { accept, refuse, type Result } from '@core/result';

export type Axis = keyof Position;

const AXES = {
  lat: { name: 'Latitude', letters: ['N', 'S'], limit: 90, example: '48.8584 or N 48° 51.502' },
  lon: { name: 'Longitude', letters: ['E', 'W'], limit: 180, example: '2.2945 or E 2° 17.670' },
};

const MAX_LENGTH = 80;

/** One angle as it was written, before its numbers are checked. */
interface Angle {
  letter: string | undefined;
  hasMinus: boolean;
  /** Degrees, then minutes and seconds if there are any. */
  parts: number[];
}

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE = new RegExp(
  `^(?:([NSEW]) )?([+-])? ?${NUMBER}°?(?: ${NUMBER}'?(?: ${NUMBER}"?)?)?(?: ([NSEW]))?$`,
);

/** Reads what was typed into the field for `axis`: that one value, or a whole pair. */
export function readCoordinates(typed: string, axis: Axis): Result<Partial<Position>> {
  const unreadable = refuse(
    `Write the ${AXES[axis].name.toLowerCase()} like ${AXES[axis].example}.`,
  );
  if (typed.length > MAX_LENGTH) return unreadable;

  const tidied = tidy(typed);
  const doubt = doubtAbout(tidied);
  if (doubt) return refuse(doubt);

  const text = withDecimalPoints(tidied);
  const angle = readAngle(text);
  if (angle) return toDegrees(angle, axis);

  const [pair, rival] = readPairs(text);
  if (!pair) return unreadable;
  if (rival || mayBeOneAngle(pair)) {
    return refuse('It is not clear where the latitude ends. Write both halves the same way.');
  }
  return toPosition(pair);
}

/** Unlettered halves in two notations are more likely one angle with a slip in it. */
function mayBeOneAngle([first, second]: [Angle, Angle]): boolean {
  return first.parts.length !== second.parts.length && !(first.letter && second.letter);
}

/** One spelling of each sign, and one space after each part. Phones curl quotes as people type. */
function tidy(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/([°'"])(\.\d+)/g, '$2$1') // Sea charts write 51'.502 for 51.502'.
    .replace(/(?<=^|[+-])\./g, '0.')
    .replace(/\s*([°'"])/g, '$1 ')
    .replace(/[A-Z]+/g, ' $& ')
    .replace(/[\s()[\]\u200B-\u200F\u202A-\u202E]+/g, ' ')
    .trim();
}

/** Where there is a decimal point, a comma can only part a pair. */
function withDecimalPoints(text: string): string {
  return text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
}

function doubtAbout(text: string): string | null {
  if (/\bO\b/.test(text)) return 'O is east in some languages and west in others. Use E or W.';
  if (/^[+-]?\d+,\d+,\d+$/.test(text))
    return 'Either comma could be the decimal mark. Use a point.';
  // "48 51.502", as geocachers write it, is the one bare form that is surely minutes.
  if (/^[+-]?\d+ (\d+|\d[.,]\d+)$/.test(text)) {
    return 'This could be degrees and minutes, or a pair. Add ° or a comma after the first number.';
  }
  return null;
}

function readAngle(text: string): Angle | null {
  const [, before, sign, degrees, minutes, seconds, after] = ANGLE.exec(text) ?? [];
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasEarlyFraction = parts.slice(0, -1).some((part) => part.includes('.'));
  if (parts.length === 0 || hasEarlyFraction || (before && after)) return null;
  return { letter: before ?? after, hasMinus: sign === '-', parts: parts.map(Number) };
}

/** Every way to cut the text into two angles. */
function readPairs(text: string): [Angle, Angle][] {
  return [...text.matchAll(/ ?[,;/] ?| /g)].flatMap((gap) => {
    const first = readAngle(text.slice(0, gap.index));
    const second = readAngle(text.slice(gap.index + gap[0].length));
    return first && second ? [[first, second]] : [];
  });
}

function toPosition([first, second]: [Angle, Angle]): Result<Partial<Position>> {
  const isLonFirst = AXES.lon.letters.includes(first.letter ?? '');
  const lat = toDegrees(isLonFirst ? second : first, 'lat');
  const lon = toDegrees(isLonFirst ? first : second, 'lon');
  if (!lat.ok) return lat;
  return lon.ok ? accept({ ...lat.value, ...lon.value }) : lon;
}

function toDegrees({ letter, hasMinus, parts }: Angle, axis: Axis): Result<Partial<Position>> {
  const { name, letters, limit } = AXES[axis];
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  if (letter && !letters.includes(letter))
    return refuse(`${name} takes ${letters.join(' or ')}, not ${letter}.`);
  if (letter && hasMinus) return refuse(`Use a minus or ${letter}, not both.`);
  if (minutes >= 60) return refuse('Minutes must be below 60.');
  if (seconds >= 60) return refuse('Seconds must be below 60.');

  const size = degrees + minutes / 60 + seconds / 3600;
  if (size > limit) return refuse(`${name} must be between -${limit} and ${limit}.`);
  return accept({ [axis]: hasMinus || letter === letters[1] ? -size : size });
}
