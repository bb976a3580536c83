import { vault } from '../../platform/vault';
import { parseJson } from '../parseJson';

const KEY = 'purchaseAttempt';

type Attempt = { key: string; lastFour: string };

/** The purchase that was sent, or was about to be, and has had no answer. */
export const openAttempt = {
  async read(): Promise<Attempt | null> {
    const { key, lastFour } = (parseJson(await vault.get(KEY).catch(() => null)) ?? {}) as Partial<Attempt>;
    return typeof key === 'string' && typeof lastFour === 'string' ? { key, lastFour } : null;
  },

  write: (attempt: Attempt): Promise<void> => vault.set(KEY, JSON.stringify(attempt)),

  /** One that stays behind costs only a repeat of the same answer. */
  close: (): Promise<void> => vault.set(KEY, 'null').catch(() => {}),
};
