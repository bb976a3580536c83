import { join } from 'node:path';
import type { Backend, BackendSettings } from '@video-stamp/payments';
import envPaths from 'env-paths';
import { CliError } from './messages';

export const DEFAULT_RATE_LIMIT = 30;

export const DEFAULT_DATA = join(envPaths('video-stamp', { suffix: '' }).data, 'payments');

export type BackendFlags = { data: string; rateLimit: number };

/** A bundle of its own, so that the other commands neither parse it nor load its native module. */
export const loadPayments = (): Promise<typeof import('@video-stamp/payments')> => import('@video-stamp/payments');

export async function startBackend(settings: BackendSettings): Promise<Backend> {
  const { createBackend } = await loadPayments();
  return createBackend(settings).catch((error: NodeJS.ErrnoException) => {
    // A PostgreSQL URL holds a password.
    const place = 'folder' in settings.database ? settings.database.folder : 'PostgreSQL';
    throw new CliError('backend-failed', { place, detail: error.message || String(error.code) });
  });
}
