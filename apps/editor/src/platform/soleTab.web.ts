import { ProblemError } from '@video-stamp/model';

const LOCK = 'video-stamp';
// After a reload the page before this one may hold the lock a moment longer.
const HANDOVER_MS = 2000;

let claim: Promise<void> | undefined;

/** Rejects while another tab has the app open, and reloads this one when that closes. */
export const claimSoleTab = (): Promise<void> =>
  (claim ??= new Promise((resolve, reject) => {
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return new Promise<never>(() => resolve());
      setTimeout(() => reject(new ProblemError('open-in-another-tab')), HANDOVER_MS);
      // However short the wait, the rows that this tab has loaded may be stale by its end.
      void navigator.locks.request(LOCK, () => {}).then(() => location.reload());
      return undefined;
    });
  }));
