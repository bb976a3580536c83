/** Metro's config writes this module, from the packages that are installed. */
declare module 'licence-notices' {
  export type LicenceNotice = {
    group: 'codecs' | 'fonts' | 'libraries';
    name: string;
    licence: string;
    source: string;
    /** Positions in `paragraphs`. */
    text: number[];
  };
  export const notices: LicenceNotice[];
  export const paragraphs: string[];
}
