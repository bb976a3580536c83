import type { Problem } from '@video-stamp/model';

/** What the page tells the worker that packs a ZIP. */
export type ZipOrder = { paths: readonly string[]; to: string } | 'stop';

/** A number is its progress. With `end`, it has let go of every file. */
export type ZipNews = number | { end: Problem | null };
