import { expect, test } from 'vitest';
import { workspace } from './command';

test('serves the app, its engine and the backend on loopback, and explains a port that is taken', async ({
  onTestFinished,
}) => {
  const { start, run } = workspace();
  const { child, printed } = start(['--port', '0', '--no-open', '--data', 'data']);
  onTestFinished(() => void child.kill());
  await expect.poll(() => printed.stdout + printed.stderr, { timeout: 30_000 }).not.toBe('');
  expect(printed.stderr).toBe('');
  const [url, port] = /http:\/\/127\.0\.0\.1:(\d+)\//.exec(printed.stdout);

  expect(await (await fetch(url)).text()).toContain('<div id="root">');
  const [engine] = /_expo\/engine\/\w+/.exec(await (await fetch(url)).text());
  expect((await fetch(`${url}${engine}/worker.js`)).headers.get('content-type')).toContain('javascript');
  expect((await fetch(`${url}engine/assets/missing.woff2`)).status).toBe(404);
  expect(await (await fetch(`${url}api/product`)).json()).toMatchObject({ productId: 'pro_lifetime', sandbox: true });
  expect((await fetch(`${url}api/missing`)).status).toBe(404);

  const second = await run(['--port', port, '--no-open', '--data', 'data']);
  expect(second.stderr).toContain(`Port ${port} is in use`);
  expect(second.status).toBe(1);
});

test.each([[['rendr', 'jobs.json']], [['--port', 'eighty']], [['render', 'jobs.json', '--host', 'phone']]])(
  'refuses %j',
  async (args) => {
    const { status, stdout, stderr } = await workspace().run(args);
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toContain('--help');
  },
);
