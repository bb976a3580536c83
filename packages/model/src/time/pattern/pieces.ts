import type { Problem } from '../../problem';

/** Text to print as it is, or letters that stand for a part of the time. */
export type Piece = { text: string } | { letters: string };

export const MAX_PATTERN_LENGTH = 80;

// Phones turn straight quotes into curly ones as they are typed.
const PIECE =
  /(?<apostrophe>['‘’]{2})|['‘’](?<single>(?:[^'‘’]|['‘’]{2})+)['‘’]|["“”„](?<double>[^"“”]*)["“”]|\[(?<square>[^\]]*)\]|(?<word>am\/pm|[a-zà-öø-ɏ]+)|(?<open>['‘’"“”„[])|(?<stray>\d+|[%\\])|(?<mark>.)/gi;

const ZONE_IN_TEXT = /\b(?:utc|gmt|zulu)(?![a-z])|^\s*z\s*$|(?:^|\s)[+−-]\d\d:?\d\d\b/i;
const ZONE_NAME = /\b(?:(?:[ECMPAHN]|AK|NZ|A[ECW])[SD]T|[CEW]ES?T|[BIJKS]ST|MSK|SAST|HKT|SGT)\b/;

/** Letters may run together, as in `yyyyMMdd` or `h:mma`, but "Day" and "has" are words, not three fields each. */
function tokensIn(word: string): string[] | null {
  if (/^am\/pm$/i.test(word)) return ['a'];
  const tokens: string[] = word.match(/[Dd]o|(.)\1*/g) ?? [];
  const fits = (token: string, i: number): boolean =>
    token.length > 1 ||
    (token === 'T' && /^[Hh]/.test(tokens[i + 1] ?? '')) ||
    (/[AaZzXx]/.test(token) && i === tokens.length - 1 && /^[HhMmSs]/.test(tokens[i - 1] ?? '')) ||
    (/[Hh]/.test(token) && /^(mm|a)$/i.test(tokens[i + 1] ?? ''));
  return tokens.length === 1 || tokens.every(fits) ? tokens : null;
}

/** Splits a pattern into its text and its letters. */
export function piecesOf(pattern: string): Piece[] | Problem {
  if (pattern.length > MAX_PATTERN_LENGTH || /[\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]/u.test(pattern))
    return { code: 'pattern-too-long', values: { most: MAX_PATTERN_LENGTH } };
  const pieces: Piece[] = [];
  for (const { groups = {} } of pattern.matchAll(PIECE)) {
    const { apostrophe, single, double, square, word, open, stray, mark } = groups;
    if (open) return { code: 'pattern-open-quote' };
    const text = apostrophe ? "'" : (single?.replace(/['‘’]{2}/g, "'") ?? double ?? square ?? mark);
    const words = text ?? (word && word.length > 1 ? word : '');
    const zone = ZONE_IN_TEXT.exec(words) ?? ZONE_NAME.exec(words);
    if (zone) return { code: 'pattern-fixed-zone', values: { text: zone[0].trim() } };
    if (text !== undefined) {
      pieces.push({ text });
      continue;
    }
    const tokens = word ? tokensIn(word) : null;
    if (!tokens) return { code: 'pattern-unknown', values: { text: word ?? stray ?? '' } };
    pieces.push(...tokens.map((letters) => (letters === 'T' ? { text: letters } : { letters })));
  }
  return pieces;
}
