import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { beforeAll, describe, expect, test } from 'vitest';
import { findBrowser } from '../../packages/cli/src/browser/findBrowser';
import { makeClip, plainStamp } from '../support/fixtures';
import { frameOf, probe, readStamp } from '../support/readers';
import { scratch } from '../support/tools';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

// As in a user's shell: npm's variables and the checkout's programs would hide what the package lacks.
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|VITEST|NODE_ENV)/.test(name))),
  PATH: process.env.PATH.split(':')
    .filter((folder) => !folder.endsWith('node_modules/.bin'))
    .join(':'),
};

const runIn = (cwd: string, command: string, ...args: string[]) => promisify(execFile)(command, args, { cwd, env });
const emptyFolder = () => dirname(scratch('unused'));

let repository: string;

/** A repository of the work tree as it is now, with nothing installed or built. */
beforeAll(async () => {
  repository = emptyFolder();
  const listed = execFileSync('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'], { cwd: ROOT });
  const files = listed.toString().split('\0');
  for (const file of files.filter((name) => name && existsSync(join(ROOT, name)))) {
    cpSync(join(ROOT, file), join(repository, file));
  }
  await runIn(repository, 'git', 'init');
  await runIn(repository, 'git', 'add', '.');
  await runIn(repository, 'git', '-c', 'user.name=Test', '-c', 'user.email=test@example.com', 'commit', '-m', 'Test');
});

async function pack() {
  const { stdout } = await runIn(repository, 'npm', 'pack', '--json');
  return join(repository, JSON.parse(stdout)[0].filename);
}

const SOURCES = { 'npm pack': pack, 'a git URL': () => `git+${pathToFileURL(repository)}` };

/** Each returns the path of the installed command. */
const INSTALLS = {
  async 'into a project'(source: string) {
    const project = emptyFolder();
    writeFileSync(join(project, 'package.json'), '{}');
    await runIn(project, 'npm', 'install', source);
    return join(project, 'node_modules/.bin/video-stamp');
  },
  async globally(source: string) {
    const prefix = emptyFolder();
    await runIn(prefix, 'npm', 'install', '--global', '--prefix', prefix, source);
    return join(prefix, 'bin/video-stamp');
  },
};

describe.each(Object.keys(SOURCES))('from %s', (source) => {
  describe.each(Object.keys(INSTALLS))('installed %s', (install) => {
    let command: string;

    beforeAll(async () => {
      command = await INSTALLS[install](await SOURCES[source]());
    });

    test('it holds the built parts and depends only on the SQLite driver', () => {
      const installed = join(realpathSync(command), '../../../..');
      expect(readdirSync(join(installed, 'packages/cli')).sort()).toEqual(['bin', 'dist']);
      const { dependencies } = JSON.parse(readFileSync(join(installed, 'package.json'), 'utf8'));
      expect(Object.keys(dependencies)).toEqual(['libsql']);
    });

    test('it serves the app', async ({ onTestFinished }) => {
      const server = spawn(command, ['--port', '0', '--no-open', '--data', 'data'], { cwd: emptyFolder(), env });
      onTestFinished(() => void server.kill());
      const [said] = await Promise.race([once(server.stdout, 'data'), once(server.stderr, 'data')]);
      expect(String(said)).toContain('http://127.0.0.1:');
      const [url] = /http:\S+\//.exec(String(said));

      const browser = await chromium.launch({ executablePath: findBrowser() });
      onTestFinished(() => browser.close());
      const page = await browser.newPage();
      const faults: string[] = [];
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('response', (response) => response.status() >= 400 && faults.push(response.url()));
      await page.goto(url);
      await page.getByText('Timestamp').first().waitFor();
      await page.waitForLoadState('networkidle');
      expect(faults).toEqual([]);
      const [engine] = /_expo\/engine\/\w+/.exec(await (await fetch(url)).text());
      expect((await fetch(`${url}${engine}/worker.js`)).headers.get('content-type')).toContain('javascript');
      expect(await (await fetch(`${url}api/entitlement?deviceId=new-device`)).json()).toEqual({ isPro: false });
    });

    test.each(['worker', 'webview'])('it stamps a clip on the %s host', async (host) => {
      const [jobs, output] = [scratch('jobs.json'), scratch('out.mp4')];
      const sources = [makeClip({ picture: 'color=c=gray' })];
      writeFileSync(jobs, JSON.stringify({ sources, output, edit: { overlays: [plainStamp()] } }));
      await runIn(emptyFolder(), command, 'render', jobs, '--host', host);
      expect(probe(output).audio.codec_name).toBe('aac');
      expect(readStamp(frameOf(output))).toContain('2024-03-05 14:07:00 GMT');
    });
  });
});
