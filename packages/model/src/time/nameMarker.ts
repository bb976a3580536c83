const HALVES = [
  ['am', String.raw`a\.?\s?m|오전|上午|凌晨|清晨|早上|午前`],
  ['pm', String.raw`p\.?\s?m|오후|下午|傍晚|午後`],
] as const;

/** Nothing, ISO 8601's T, or "at" in a language whose screenshots and messengers put it before the clock. */
const PLAIN_LEAD = /^(?:|t|at|um|à|às|a las?|a la\(s\)|a les|alle|om|kl|klo|o|v|u|la|в|о|saat|pukul|lúc)$/i;

/** Other languages' markers are short, or abbreviated, or in another script. */
const MARKER_LIKE = /^\s?(?:\p{L}{1,3}(?!\p{L})|\p{L}+\.|(?![A-Za-zÀ-ɏ])\p{L})/u;

/**
 * The half of the day that the words around a clock in a file's name give.
 * It is `unknown` if one of them could be a marker that we cannot read.
 */
export function halfOfDay(before: string, after: string): 'am' | 'pm' | 'unknown' | undefined {
  for (const [half, words] of HALVES) {
    const leads = new RegExp(String.raw`(?:^|\P{L})(?:${words})\P{L}*$`, 'iu');
    const follows = new RegExp(String.raw`^(?:\.\d+)?[-_\s]?(?:${words})(?!\p{L})`, 'iu');
    if (leads.test(before) || follows.test(after)) return half;
  }
  const lead = before.replace(/[-_.,\s]+/g, ' ').trim();
  return PLAIN_LEAD.test(lead) && !MARKER_LIKE.test(after) ? undefined : 'unknown';
}
