import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';

import { accept, messageOf, type Result } from '@core/result';

import { NOT_A_ROUTE_FILE, unreadable } from './messages';
import { CDATA, legalText, rootOf, type ParsedNode, type XmlElement } from './xmlElement';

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
  stopNodes: ['gpx.trk.trkseg.trkpt'],
  // The line ends between those points would each become a node.
  tagValueProcessor: (tag) => (tag === 'trkseg' ? '' : undefined),
  // Undefined leaves a value as written, which is quicker than the default's way of doing so.
  attributeValueProcessor: () => undefined,
  jPath: false,
});

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true,
  // A segment holds only numbers and times, so it can skip the slow escaping.
  stopNodes: ['gpx.trk.trkseg'],
  // The builder would pass on characters that make the file invalid.
  tagValueProcessor: (_tag, text) => legalText(String(text)),
});

/** A key that starts with "@" is an attribute. An undefined value is left out. */
export function buildXml(root: object): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(root)}`;
}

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
  if (verdict !== true) {
    const isCutShort = !xml.endsWith('>') || /^(Unclosed|Invalid ')/.test(verdict.err.msg);
    return unreadable(
      isCutShort ? 'It is cut short.' : `It is damaged at line ${verdict.err.line}.`,
    );
  }

  try {
    const root = rootOf(parser.parse(xml) as ParsedNode[]);
    return root ? accept(root) : NOT_A_ROUTE_FILE;
  } catch (error) {
    const isTooDeep = messageOf(error).includes('nested');
    return unreadable(isTooDeep ? 'It is nested too deeply.' : 'It is damaged.');
  }
}
