import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { scratch } from '../support/tools';

const BIN = fileURLToPath(new URL('../../packages/cli/bin/video-stamp.js', import.meta.url));

const emptyFolder = () => dirname(scratch('unused'));

/** A folder with copies of these files, in which to run the built command. */
export function workspace(files: Record<string, string> = {}) {
  const [folder, temp] = [emptyFolder(), emptyFolder()];
  const path = (name: string) => join(folder, name);
  Object.entries(files).forEach(([name, file]) => copyFileSync(file, path(name)));

  function start(args: string[], env = {}) {
    const child = spawn(process.execPath, [BIN, ...args], {
      cwd: folder,
      env: { ...process.env, TMPDIR: temp, VIDEO_STAMP_DATABASE_URL: '', ...env },
    });
    const printed = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', (text) => (printed.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (printed.stderr += text));
    const done = once(child, 'close').then(([status]) => ({
      ...printed,
      status,
      get lines() {
        return printed.stdout.match(/.+/g)?.map((line) => JSON.parse(line));
      },
    }));
    return { child, printed, done };
  }

  function startRender(jobs: unknown, ...flags: string[]) {
    const file = scratch('jobs.json');
    writeFileSync(file, typeof jobs === 'string' ? jobs : JSON.stringify(jobs));
    return start(['render', file, ...flags]);
  }

  /** The running processes of this workspace's browsers, known by the profile in their arguments. */
  const browsers = () =>
    execFileSync('ps', ['-A', '-ww', '-o', 'pid=,args='], { encoding: 'utf8' })
      .split('\n')
      .filter((line) => line.includes(`--user-data-dir=${temp}`))
      .map((line) => ({ pid: parseInt(line), type: /--type=(\S+)/.exec(line)?.[1] ?? 'browser' }));

  return {
    path,
    start,
    startRender,
    browsers,
    run: (args: string[], env = {}) => start(args, env).done,
    render: (jobs: unknown, ...flags: string[]) => startRender(jobs, ...flags).done,
    list: () => readdirSync(folder).sort(),
    leftInTemp: () => readdirSync(temp),
  };
}

/** Options of `stamp` for one that OCR reads well. */
export const PLAIN_STAMP = ['--anchor', 'top-left', '--size', '80', '--box', 'black'];

export const readCsv = (file: string) =>
  Papa.parse(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data;
