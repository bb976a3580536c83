import type { SelfTestReport } from '@video-stamp/model';

export const selfTest = (): Promise<SelfTestReport> =>
  Promise.resolve({ userAgent: navigator.userAgent, tookMs: 0, checks: {} });
