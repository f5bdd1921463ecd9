import { decodeHTMLStrict } from 'entities/decode';

const TEXT = '#text';
export const CDATA = '#cdata';
const ATTRIBUTES = ':@';
const OWN_NAMESPACE = /topografix\.com\/GPX\/1\/[01]$|\/kml\/2\.\d$/;

/** The parser's ordered form: the first key is the tag, and holds the children. */
export type ParsedNode = Record<string, unknown>;

export interface XmlElement {
  /** Without GPX's or KML's own prefix. Any other stays, so `atom:name` is not `name`. */
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** Text, CDATA and child nodes in order. Read it with `textOf`. */
  content: ParsedNode[];
}

/** The first element in what the parser gave. */
export function rootOf(nodes: ParsedNode[]): XmlElement | null {
  const root = nodes.find(isElement);
  if (!root) return null;
  const tag = tagOf(root);
  const declared = Object.entries((root[ATTRIBUTES] ?? {}) as Record<string, string>)
    .filter(([name, uri]) => name.startsWith('xmlns:') && OWN_NAMESPACE.test(uri))
    .map(([name]) => `${name.slice('xmlns:'.length)}:`);
  return toElement(root, [prefixOf(tag), 'gpx:', 'kml:', ...declared]);
}

function prefixOf(tag: string): string {
  return tag.slice(0, tag.indexOf(':') + 1);
}

function tagOf(node: ParsedNode): string {
  return Object.keys(node)[0] ?? '';
}

function isElement(node: ParsedNode): boolean {
  return node[TEXT] === undefined && node[CDATA] === undefined;
}

function toElement(node: ParsedNode, ownPrefixes: string[]): XmlElement {
  const tag = tagOf(node);
  const prefix = prefixOf(tag);
  const content = node[tag] as ParsedNode[];
  return {
    tag: ownPrefixes.includes(prefix) ? tag.slice(prefix.length) : tag,
    attributes: (node[ATTRIBUTES] ?? {}) as XmlElement['attributes'],
    children: content.filter(isElement).map((child) => toElement(child, ownPrefixes)),
    content,
  };
}

/** The tag with no prefix at all, for extensions, whose prefix each writer chooses. */
function localName({ tag }: XmlElement): string {
  return tag.slice(prefixOf(tag).length);
}

export function childrenNamed(parent: XmlElement, tag: string): XmlElement[] {
  return parent.children.filter((child) => child.tag === tag);
}

export function childNamed(parent: XmlElement, tag: string): XmlElement | undefined {
  return parent.children.find((child) => child.tag === tag);
}

/** Elements at any depth, by local name. It does not look inside a match. */
export function descendantsNamed(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.flatMap((child) =>
    localName(child) === name ? [child] : descendantsNamed(child, name),
  );
}

export function textOf(element: XmlElement | undefined): string {
  return element ? legalText(element.content.map(nodeText).join('')).trim() : '';
}

export function childText(parent: XmlElement, tag: string): string {
  return textOf(childNamed(parent, tag));
}

function nodeText(node: ParsedNode): string {
  const tag = tagOf(node);
  if (tag === TEXT) return decodeHTMLStrict(node[TEXT] as string);
  const content = node[tag] as ParsedNode[];
  if (tag === CDATA) return content.map((part) => part[TEXT]).join('');
  // Some writers put bare HTML in a description. Its lines must not run together.
  const lineEnd = /^(br|p|div|li|tr|td)$/i.test(tag) ? '\n' : '';
  return content.map(nodeText).join('') + lineEnd;
}

/** Without what XML cannot carry: control characters, half an emoji, or a carriage return. */
export function legalText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\t\n -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '');
}
