import { formatOffset } from '@video-stamp/model';
import { hexOf } from './bytes';
import { withZone, type CameraClues } from './cameraClues';
import { userDataIn } from './userData';

/** A UUID and "MDPM". A count follows, then entries of a tag and four bytes. */
const SIGNATURE = '17ee8c60f84d11d98cd60800200c9a664d44504d';
const [FIRST_ENTRY, ENTRY_BYTES] = [21, 5];
const TAG = { zoneYearMonth: 0x18, dayAndTime: 0x19, maker: 0xe0 };
const MAKES: Record<string, string> = { '0103': 'Panasonic', '0108': 'Sony', '1011': 'Canon', '1104': 'JVC' };

function zoneIn(flags: number): string | undefined {
  // Nothing public says whether the offset then includes the summer hour. A camera with no zone sets every bit.
  const isSummerTime = flags & 0x40;
  return isSummerTime ? undefined : formatOffset((flags & 0x20 ? -30 : 30) * (flags & 0x1f));
}

/** What an AVCHD camcorder wrote in front of a key frame. The date is that frame's. */
export function avchdClues(packet: Uint8Array, lengthSize: number): CameraClues {
  for (const message of userDataIn(packet, lengthSize)) {
    if (hexOf(message.subarray(0, FIRST_ENTRY - 1)).join('') !== SIGNATURE) continue;
    const entries = new Map<number, Uint8Array>();
    const end = Math.min(message.length, FIRST_ENTRY + ENTRY_BYTES * (message[FIRST_ENTRY - 1] ?? 0));
    for (let at = FIRST_ENTRY; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
      entries.set(message[at]!, message.subarray(at + 1, at + ENTRY_BYTES));
    }
    const make = MAKES[hexOf(entries.get(TAG.maker)?.subarray(0, 2) ?? []).join('')];
    const [first, second] = [entries.get(TAG.zoneYearMonth), entries.get(TAG.dayAndTime)];
    if (!first || !second) return { make };
    // The digits are binary-coded decimal.
    const [, century, year, month, day, ...clock] = hexOf([...first, ...second]);
    return { date: withZone(`${century}${year}:${month}:${day} ${clock.join(':')}`, zoneIn(first[0]!)), make };
  }
  return {};
}
