// What is not listed is tried, so that a format which we cannot read is reported and never passed over in silence.
const SIDECAR = /\.(aae|xmp|thm|lrv|lrf|srt|gpx|json|xml|txt|csv|ini|db|dop|pp3|cpi|mpl|bdm)$/i;
/** The second is where Synology drives keep thumbnails. */
const HIDDEN = /^(\.|@eaDir$)/;

export type FolderEntry = { name: string; isDirectory: boolean };

/** Numbers count by their value, so `IMG_2` comes before `IMG_10`. It is the same in every locale. */
const sortKey = (name: string): string =>
  `${name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'))}\0${name}`;

/** What a batch takes from a folder, in order: all but hidden entries and the files that cameras put beside media. */
export const batchEntries = <Entry extends FolderEntry>(entries: readonly Entry[]): Entry[] =>
  entries
    .filter(({ name, isDirectory }) => !HIDDEN.test(name) && (isDirectory || !SIDECAR.test(name)))
    .map((entry) => ({ entry, key: sortKey(entry.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ entry }) => entry);
