import { accept, refuse, type Result } from '@core/result';

export function onOneLine(text: string): string {
  return text.replace(/[ \t]*[\r\n]\s*/g, ' ').trim();
}

export function shorten(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  const halfAnEmoji = /[\uD800-\uDBFF]$/;
  const start = name.slice(0, maxLength - 1).replace(halfAnEmoji, '');
  return `${start.trimEnd()}…`;
}

/** Shortens a name that is too long, and keeps the whole of it in the description. */
export function fitName(name: string, description: string, maxLength: number) {
  const isKept = name.length <= maxLength || description.includes(name);
  return {
    name: shorten(name, maxLength),
    description: isKept ? description : `${name}\n\n${description}`.trim(),
  };
}

export function checkName(typed: string, maxLength: number): Result<string> {
  const name = onOneLine(typed);
  if (name === '') return refuse('Enter a name.');
  if (name.length > maxLength) {
    return refuse(`This name has ${name.length} characters. The limit is ${maxLength}.`);
  }
  return accept(name);
}
