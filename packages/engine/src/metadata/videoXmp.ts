import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { textOf } from './bytes';
import { fieldText } from './fileMetadata';

/** `shot` says when the clip was shot. `created` is often when an editor exported it. */
export type XmpDates = { shot: (string | undefined)[]; created?: string };

const NAMESPACE = {
  rdf: 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
  exif: 'http://ns.adobe.com/exif/1.0/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  xmp: 'http://ns.adobe.com/xap/1.0/',
};

/** The dates of the clip itself. Editors nest those of the clips that went into it, which are left alone. */
export function xmpDates(packet: Uint8Array): XmpDates {
  const text = textOf(packet);
  const xml = text.slice(text.indexOf('<x:xmpmeta'), text.lastIndexOf('</x:xmpmeta>') + '</x:xmpmeta>'.length);
  try {
    const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml');
    const descriptions = [...(document.getElementsByTagNameNS(NAMESPACE.rdf, 'RDF')[0]?.children ?? [])];
    const find = (namespace: string, name: string): string | undefined =>
      descriptions
        .flatMap((description) => [...description.attributes, ...description.children])
        .filter((node) => node.namespaceURI === namespace && node.localName === name)
        .map((node) => fieldText(node.nodeValue ?? node.textContent ?? undefined))[0];
    return {
      shot: [find(NAMESPACE.exif, 'DateTimeOriginal'), find(NAMESPACE.photoshop, 'DateCreated')],
      created: find(NAMESPACE.xmp, 'CreateDate'),
    };
  } catch {
    // Broken XMP is no reason to refuse the clip.
    return { shot: [] };
  }
}
