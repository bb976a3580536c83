import { stampsOf } from '../edit/overlays';
import type { EditSpec } from '../edit/types';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_STEM_CHARACTERS = 56;
// It holds a letter, so that the end of `Visit 2024.03.05` is not taken for one.
const EXTENSION = /\.(?=\d*[a-z])[a-z\d]{1,5}$/i;
// What file systems forbid, what URIs give a meaning to, and marks that hide or reorder text.
const UNSAFE = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#[\]^`{};]/gu;

/** Any text as the start of a file's name. */
export function safeStem(text: string): string {
  const stem = text.replace(UNSAFE, '_').replace(/^[.\s]+/, '');
  return [...stem].slice(0, MAX_STEM_CHARACTERS).join('').trim() || 'media';
}

/** A file's name without its extension, made safe. */
export const stemOf = (name: string): string => safeStem(name.replace(EXTENSION, ''));

/** In lower case and with its dot, or empty. */
export const extensionOf = (name: string): string => EXTENSION.exec(name)?.[0].toLowerCase() ?? '';

/** The name of a file's export, without its extension. Only one that shows a time is called stamped. */
export const outputStem = (name: string, edit: EditSpec): string =>
  `${stemOf(name)}-${stampsOf(edit).length > 0 ? 'stamped' : 'edited'}`;

/** A stored export may be called stamped though it shows no time, which does not make it out of date. */
export const isSameOutputName = (a: string, b: string): boolean =>
  a.replace(/-edited/g, '-stamped') === b.replace(/-edited/g, '-stamped');

/** The same for names that some file system takes for one: Apple's ignore case, normal form and invisible marks. */
const folded = (name: string): string =>
  name
    .replace(/\p{Cf}/gu, '')
    .normalize('NFD')
    .toLowerCase()
    .toUpperCase()
    .normalize('NFD');

/**
 * The names of a batch's exports, without extensions; no two collide. Namesakes are told apart by their own extension,
 * and failing that by a number. Pass every file, also those that fail or are left out: a name then depends on nothing
 * but the list, so a second run gives each file the name that it had.
 */
export function outputStems(names: readonly string[], edit: EditSpec): string[] {
  const extensions = new Map<string, Set<string>>();
  const groups = names.map((name) => {
    const key = folded(stemOf(name));
    const group = extensions.get(key) ?? new Set<string>();
    extensions.set(key, group.add(extensionOf(name)));
    return group;
  });
  const counts = new Map<string, number>();
  return names.map((name, index) => {
    // "stamped" and "edited" are too long to be extensions, so no file's plain name ends as these do.
    const stem = outputStem(name, edit) + (groups[index]!.size > 1 ? extensionOf(name).replace('.', '-') : '');
    const count = (counts.get(folded(stem)) ?? 0) + 1;
    counts.set(folded(stem), count);
    return count === 1 ? stem : `${stem}-${count}`;
  });
}
