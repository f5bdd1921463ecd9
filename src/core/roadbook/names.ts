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

export function checkName(typed: string, maxLength: number): Result<string> {
  const name = onOneLine(typed);
  if (name === '') return refuse('Enter a name.');
  if (name.length > maxLength) {
    return refuse(`This name has ${name.length} characters. The limit is ${maxLength}.`);
  }
  return accept(name);
}
