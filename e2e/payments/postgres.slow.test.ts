import { expect, test } from 'vitest';
import { startBackend } from './servers';
import { usePostgres } from './stores';
import { describeBackend } from './suite';

const postgresStore = usePostgres();

describeBackend(postgresStore);

test('the backend outlives the loss of its connections', async () => {
  const store = await postgresStore();
  const api = await startBackend(store);
  const { transactionId } = await api.buy('device');
  await store.run(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await expect.poll(() => api.entitlement('device'), { timeout: 30_000 }).toMatchObject({ transactionId });
});
