import { expect, test } from 'vitest';
import { needsTls } from './transport';

test.each(['127.0.0.1', '127.8.9.1', '::1', 'localhost'])('%s may serve plain HTTP', (host) => {
  expect(needsTls(host)).toBe(false);
});

test.each(['', '0', '0.0.0.0', '::', '192.168.1.2', '127.0.0.1.example.com'])('"%s" needs TLS', (host) => {
  expect(needsTls(host)).toBe(true);
});
