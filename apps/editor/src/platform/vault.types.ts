/** A few short texts, kept apart from the database. On an iPhone they outlive the app. */
export type Vault = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
};
