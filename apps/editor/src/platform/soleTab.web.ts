import { ProblemError } from '@video-stamp/model';

// After a reload the page before this one may hold the lock a moment longer.
const HANDOVER_MS = 2000;

let claim: Promise<void> | undefined;

/** Rejects while another tab has the app open, and reloads this one when that closes. */
export const claimSoleTab = (): Promise<void> =>
  (claim ??= new Promise((resolve, reject) => {
    let onGranted = resolve;
    const timer = setTimeout(() => {
      // What this tab loaded goes stale while it waits.
      onGranted = () => location.reload();
      reject(new ProblemError('open-in-another-tab'));
    }, HANDOVER_MS);
    void navigator.locks.request('video-stamp', () => {
      clearTimeout(timer);
      onGranted();
      return new Promise<never>(() => {});
    });
  }));
