/** Metro's module for each file in `dist/assets/`, by name. */
export const assets: Readonly<Record<string, number>>;
