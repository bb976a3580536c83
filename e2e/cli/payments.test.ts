import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { entitlementOf, GOOD } from '../payments/client';
import { startCommand } from '../payments/servers';
import { run, scratch } from '../support/tools';
import { workspace } from './command';

test('a purchase survives kill -9, in private files, and its secrets are not printed', async () => {
  const data = scratch('data');
  const first = await startCommand('--data', data);
  const bought = await first.buy('secret-device');
  await first.entitlement('secret-device');
  await expect.poll(() => first.printed.stderr).toContain('/entitlement');
  const { stdout, stderr } = await first.kill();
  expect(stdout + stderr).not.toMatch(new RegExp(`${GOOD}|secret-device`));
  for (const name of ['.', ...readdirSync(data)]) expect(statSync(join(data, name)).mode & 0o077, name).toBe(0);

  const second = await startCommand('--data', data);
  expect(await second.entitlement('secret-device')).toEqual(entitlementOf(bought));
  const preflight = await fetch(`${second.url}purchase`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'idempotency-key',
    },
  });
  expect(Object.fromEntries(preflight.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'idempotency-key',
  });
});

test('serves TLS with the given certificate', async () => {
  const [cert, key] = [scratch('cert.pem'), scratch('key.pem')];
  const name = ['-subj', '/CN=test', '-addext', 'subjectAltName=IP:127.0.0.1'];
  run('openssl', 'req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-out', cert, '-keyout', key, ...name);
  const { url } = await startCommand('--data', scratch('data'), '--tls-cert', cert, '--tls-key', key);
  const [response] = await once(get(`${url}product`, { ca: readFileSync(cert) }), 'response');
  expect(await json(response)).toMatchObject({ sandbox: true });
});

test.each([
  [['--host', '0.0.0.0'], 'loopback only'],
  [['--tls-cert', 'cert.pem'], 'both'],
  [['--data', join(import.meta.filename, 'data')], 'cannot start'],
])('refuses %j, and makes nothing', async (flags, words) => {
  const { run, list } = workspace();
  const { status, stdout, stderr } = await run(['payments', '--port', '0', '--data', 'data', ...flags]);
  expect({ status, stdout, stderr }).toEqual({ status: 1, stdout: '', stderr: expect.stringContaining(words) });
  expect(list()).toEqual([]);
});

test('refuses --data before the command, where it would be ignored', async () => {
  const { status, stderr } = await workspace().run(['--data', 'meant', 'payments', '--port', '0', '--data', 'data']);
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringContaining('after "payments"') });
});
