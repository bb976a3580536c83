/** A text as it may be broken: `words` end where a line may, and `letters` splits a word that is too long alone. */
export type Breaker = { words(text: string): string[]; letters(word: string): string[]; width(text: string): number };

/** A line, and the paragraph that it is a part of. */
export type Line = { line: string; paragraph: string };

/** Breaks a text at its own line ends, and wherever a line would pass `maxWidth`. */
export function breakLines(text: string, maxWidth: number, { words, letters, width }: Breaker): Line[] {
  const fits = (line: string): boolean => width(line.trimEnd()) <= maxWidth;
  return text
    .trim()
    .replace(/\t/g, ' ')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((paragraph) => {
      const lines = [''];
      for (const piece of words(paragraph).flatMap((word) => (fits(word) ? [word] : letters(word)))) {
        const line = lines[lines.length - 1]!;
        if (line === '' || fits(line + piece)) lines[lines.length - 1] = line + piece;
        else lines.push(piece);
      }
      return lines.map((line) => ({ line: line.trim(), paragraph }));
    });
}
