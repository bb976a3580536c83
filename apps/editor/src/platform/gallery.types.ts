/** A finished export. The last part of `path` is the name that the user sees. */
export type ExportedFile = { path: string; mimeType: string };

export type Gallery = {
  /** Where `save` puts a file. */
  destination: 'gallery' | 'downloads';
  /** Asks for leave to save, if that is needed. */
  maySave(): Promise<boolean>;
  save(file: ExportedFile): Promise<'saved' | 'denied'>;
  canShare(file: ExportedFile): Promise<boolean>;
  share(file: ExportedFile): Promise<void>;
  /** How many files leave together: in one share sheet, or packed into one file for `save`. */
  together:
    | { by: 'share'; share(paths: readonly string[]): Promise<void> }
    | {
        by: 'zip';
        pack(
          paths: readonly string[],
          to: string,
          options: { signal: AbortSignal; onProgress(fraction: number): void },
        ): Promise<void>;
      };
};
