import type { SelfTestReport } from '@video-stamp/model';
import { values, write } from './database';

const KEY = 'self-test-v1';

/** `versions` names the app and the system that the report was made on. */
export type StoredSelfTest = Readonly<{ versions: string; report: SelfTestReport }>;

export const selfTests = {
  last: (): Promise<StoredSelfTest | undefined> => values.get<StoredSelfTest>(KEY),
  save: (stored: StoredSelfTest): Promise<void> => write(() => values.set(KEY, stored)),
};
