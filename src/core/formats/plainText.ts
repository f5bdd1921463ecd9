import { compile } from 'html-to-text';

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convert = compile({
  wordwrap: false,
  // Many descriptions are plain text, whose line ends are all the layout they have.
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'tr', format: 'block' },
    { selector: 'td', format: 'inlineSurround', options: { suffix: ' ' } },
    { selector: 'th', format: 'inlineSurround', options: { suffix: ' ' } },
    ...HEADINGS.map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

const HAS_MARKUP = /<(\/[a-z]|!|(br|hr|img|p|li)\b)/i;

export function plainText(html: string): string {
  if (html === '') return '';
  // With no markup around it, the "<" in "depth <knee" is only a sign.
  const lines = convert(HAS_MARKUP.test(html) ? html : html.replace(/</g, '&lt;')).split('\n');
  return lines
    .map((line) => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
