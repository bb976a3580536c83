import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLoans } from '@video-stamp/engine/client';
import { expect, test } from 'vitest';
import { disk } from '../files/disk';
import { fileRoutes } from './fileRoutes';
import { serveHost } from './server';

test("serves only under its secret path, and only a running call's files", async ({ onTestFinished }) => {
  const folder = mkdtempSync(join(tmpdir(), 'video-stamp-test-'));
  const [source, other] = [join(folder, 'source'), join(folder, 'other')];
  [source, other].forEach((path) => writeFileSync(path, '0123456789'));
  const loans = createLoans(disk.remove);
  const { pageUrl, close } = await serveHost({ page: 'page', routes: fileRoutes(loans) });
  onTestFinished(() => (close(), rmSync(folder, { recursive: true })));
  const ask = (path, uri, method = 'GET') =>
    fetch(new URL(`${path}?${new URLSearchParams({ uri })}`, pageUrl), { method, headers: { range: 'bytes=2-4' } });

  async function inspect() {
    expect(await (await ask('read', source)).text()).toBe('234');
    expect((await ask('/read', source)).status).toBe(404);
    expect((await ask('read', other)).ok).toBe(false);
    expect((await ask('create', source, 'POST')).ok).toBe(false);
    expect((await ask('remove', source, 'POST')).ok).toBe(false);
  }
  await loans.lendTo({ inspect }).inspect({ uri: source });

  expect((await ask('read', source)).ok).toBe(false);
  expect(readFileSync(source, 'utf8')).toBe('0123456789');
});
