/** A finished export. The last part of `path` is the name that the user sees. */
export type ExportedFile = { path: string; mimeType: string };

export type Gallery = {
  /** Where `save` puts a file. */
  destination: 'gallery' | 'downloads';
  save(file: ExportedFile): Promise<'saved' | 'denied'>;
  canShare(file: ExportedFile): Promise<boolean>;
  share(file: ExportedFile): Promise<void>;
};
