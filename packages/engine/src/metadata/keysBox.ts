import type { Bytes } from '../context';
import { concat, u32, utf8 } from './bytes';

function box(type: Bytes, ...contents: Bytes[]): Bytes {
  const body = concat(...contents);
  return concat(u32(8 + body.length), type, body);
}

const NO_VERSION_OR_FLAGS = u32(0);
const UTF8_IN_ANY_LOCALE = concat(u32(1), u32(0));

/**
 * The contents of a `udta/meta` box that holds QuickTime keys. Mediabunny's own (`metadataFormat: 'mdta'`) lacks the
 * version field that this box has inside `udta`, and exiftool reports it as truncated and reads none of it.
 */
export function keysBox(keys: Record<string, string | undefined>): Bytes {
  const entries = Object.entries(keys).filter((entry): entry is [string, string] => entry[1] !== undefined);
  const names = entries.map(([name]) => box(utf8('mdta'), utf8(name)));
  const values = entries.map(([, value], i) => box(u32(i + 1), box(utf8('data'), UTF8_IN_ANY_LOCALE, utf8(value))));
  return concat(
    NO_VERSION_OR_FLAGS,
    box(utf8('hdlr'), NO_VERSION_OR_FLAGS, u32(0), utf8('mdta'), new Uint8Array(13)),
    box(utf8('keys'), NO_VERSION_OR_FLAGS, u32(entries.length), ...names),
    box(utf8('ilst'), ...values),
  );
}
