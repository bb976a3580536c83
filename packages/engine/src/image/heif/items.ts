import { ProblemError } from '@video-stamp/model';
import type { Bytes, ReadableFile } from '../../context';
import { textOf } from '../../metadata/bytes';
import { boxesIn, viewOf, type Box } from '../../probe/boxes';

/** A box with its contents. */
export type Property = { type: string; body: Bytes };

/** A picture, a tile or a block of metadata. `typeAt` is where its type stands in the file. */
export type Item = { id: number; type: string; typeAt: number; properties: Property[] };

export type Items = {
  all: Item[];
  primary: Item;
  /** The items that the primary one is made of, such as the tiles of a grid. */
  parts: Item[];
  /** The planes that go with the primary item: alpha, depth, a gain map. */
  auxiliaries: Item[];
  /** The tracks of an animation, whose first frame the primary item is. */
  sequence: Box | undefined;
  /** The length of the boxes that hold coded pictures. */
  codedBytes: number;
};

type Reference = { type: string; from: number; to: number[] };

/** A version and flags, which start the contents of most boxes. */
const FULL_BOX = 4;

/** Gives one big-endian number after another, and throws a RangeError at the end. */
function numbersIn(body: Bytes, at = FULL_BOX): (length: 1 | 2 | 4) => number {
  const view = viewOf(body);
  return (length) => {
    const value = length === 1 ? view.getUint8(at) : length === 2 ? view.getUint16(at) : view.getUint32(at);
    at += length;
    return value;
  };
}

const idLength = (fullBox: Bytes): 2 | 4 => (fullBox[0] === 0 ? 2 : 4);

type Filled = Box & Property;

async function childrenOf(bytes: Bytes, parent?: Box, skip = 0): Promise<Filled[]> {
  const file: ReadableFile = { size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
  const boxes: Filled[] = [];
  for await (const box of boxesIn(file, parent && { start: parent.start + skip, end: parent.end }))
    boxes.push({ ...box, body: bytes.subarray(box.start, box.end) });
  return boxes;
}

function required(boxes: Filled[], type: string): Filled {
  const found = boxes.find((box) => box.type === type);
  if (!found) throw new ProblemError('damaged-file');
  return found;
}

function itemOf({ body, start }: Filled): Item {
  const length = body[0] === 3 ? 4 : 2;
  const at = FULL_BOX + length + 2;
  return { id: numbersIn(body)(length), type: textOf(body.subarray(at, at + 4)), typeAt: start + at, properties: [] };
}

function associate({ body }: Property, properties: Property[], items: Map<number, Item>): void {
  const next = numbersIn(body);
  const isWide = (body[3]! & 1) === 1;
  for (let entries = next(4); entries > 0; entries--) {
    const item = items.get(next(idLength(body)));
    for (let count = next(1); count > 0; count--) {
      const property = properties[(isWide ? next(2) & 0x7fff : next(1) & 0x7f) - 1];
      if (property) item?.properties.push(property);
    }
  }
}

async function referencesIn(bytes: Bytes, iref: Filled): Promise<Reference[]> {
  const length = idLength(iref.body);
  return (await childrenOf(bytes, iref, FULL_BOX)).map(({ type, body }) => {
    const next = numbersIn(body, 0);
    return { type, from: next(length), to: Array.from({ length: next(2) }, () => next(length)) };
  });
}

/** The items of a HEIC or AVIF file. A box that is too short for its fields gives a RangeError. */
export async function readItems(bytes: Bytes): Promise<Items> {
  const top = await childrenOf(bytes);
  // Other boxes may be cut without harm: a motion photo's clip lies in one.
  if (top.some(({ type, end }) => ['meta', 'mdat'].includes(type) && end > bytes.length))
    throw new ProblemError('damaged-file');
  const meta = await childrenOf(bytes, required(top, 'meta'), FULL_BOX);
  const [iinf, pitm] = [required(meta, 'iinf'), required(meta, 'pitm')];
  const all = (await childrenOf(bytes, iinf, FULL_BOX + idLength(iinf.body))).map(itemOf);
  const byId = new Map(all.map((item) => [item.id, item]));
  const iprp = await childrenOf(bytes, required(meta, 'iprp'));
  const properties = await childrenOf(bytes, required(iprp, 'ipco'));
  for (const box of iprp) if (box.type === 'ipma') associate(box, properties, byId);

  const primary = byId.get(numbersIn(pitm.body)(idLength(pitm.body)));
  if (!primary) throw new ProblemError('damaged-file');
  const iref = meta.find(({ type }) => type === 'iref');
  const references = iref ? await referencesIn(bytes, iref) : [];
  const itemsOf = (ids: number[]): Item[] => ids.flatMap((id) => byId.get(id) ?? []);
  return {
    all,
    primary,
    parts: itemsOf(references.find(({ type, from }) => type === 'dimg' && from === primary.id)?.to ?? []),
    auxiliaries: itemsOf(
      references.filter(({ type, to }) => type === 'auxl' && to.includes(primary.id)).map(({ from }) => from),
    ),
    sequence: top.find(({ type }) => type === 'moov'),
    codedBytes: top.reduce((sum, { type, body }) => sum + (type === 'mdat' ? body.length : 0), 0),
  };
}
