import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { accept, messageOf, type Result } from '@core/result';

import { NOT_A_ROUTE_FILE, unreadable } from './messages';

const TEXT = '#text';
const CDATA = '#cdata';
const ATTRIBUTES = ':@';

/** The parser's ordered form: the first key is the tag, and holds the children. */
type ParsedNode = Record<string, unknown>;

export interface XmlElement {
  /** Without the root's namespace prefix. Any other prefix stays, so `atom:name` is not `name`. */
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** Text, CDATA and child nodes in order. Read it with `textOf`. */
  content: ParsedNode[];
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // Decoded in `textOf`, so that only the text we keep pays for it.
  processEntities: false,
  cdataPropName: CDATA,
  // Only a track point's attributes are used, and its children are most of a large file.
  stopNodes: ['..trkpt'],
  jPath: false,
});

export function parseXml(source: string): Result<XmlElement> {
  // The validator rejects blank lines before the declaration, which other apps do write.
  const xml = source.trim();
  if (xml === '') return unreadable('It is empty.');
  if (!xml.startsWith('<')) return NOT_A_ROUTE_FILE;
  if (/^<(!doctype )?html/i.test(xml.slice(0, 20))) {
    return unreadable('It is a web page. Download the GPX or KML file itself.');
  }

  // The parser alone would read a cut-off file without complaint.
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) return unreadable('It is damaged or cut short.');

  try {
    const root = (parser.parse(xml) as ParsedNode[]).find(isElement);
    if (!root) return NOT_A_ROUTE_FILE;
    const rootTag = tagOf(root);
    return accept(toElement(root, rootTag.slice(0, rootTag.indexOf(':') + 1)));
  } catch (error) {
    const isTooDeep = messageOf(error).includes('nested');
    return unreadable(isTooDeep ? 'It is nested too deeply.' : 'It is damaged.');
  }
}

function tagOf(node: ParsedNode): string {
  return Object.keys(node)[0] ?? '';
}

function isElement(node: ParsedNode): boolean {
  return node[TEXT] === undefined && node[CDATA] === undefined;
}

function toElement(node: ParsedNode, rootPrefix: string): XmlElement {
  const tag = tagOf(node);
  const content = node[tag] as ParsedNode[];
  return {
    tag: tag.startsWith(rootPrefix) ? tag.slice(rootPrefix.length) : tag,
    attributes: (node[ATTRIBUTES] ?? {}) as XmlElement['attributes'],
    children: content.filter(isElement).map((child) => toElement(child, rootPrefix)),
    content,
  };
}

/** The tag with no prefix at all, for extensions, whose prefix each writer chooses. */
export function localName({ tag }: XmlElement): string {
  return tag.slice(tag.indexOf(':') + 1);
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
  return element ? element.content.map(nodeText).join('').trim() : '';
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
