import { closeSync, openSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync, writeSync } from 'node:fs';
import { dirname } from 'node:path';
import { ProblemError } from '@video-stamp/model';
import { expect, onTestFinished, test } from 'vitest';
import { direct } from '../../packages/cli/src/hosts/link';
import { HOSTS } from '../../packages/cli/src/hosts/table';
import { diskFiles, phoneHost, standIn } from '../../packages/cli/src/hosts/webview';
import { startEngine } from '../support/engine';
import { makeClip, plainStamp } from '../support/fixtures';
import { frameOf, frameTimes, readStamp } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';

/** The phone's page behind a bridge or a disk of the test's own. */
async function startPhone({ link = direct, files = {} } = {}) {
  HOSTS['faulty'] = () => phoneHost(standIn('document'), link, { ...diskFiles, ...files });
  const phone = await startEngine({ host: 'faulty' as never });
  onTestFinished(phone.close);
  return phone;
}

const grainy = (seconds) =>
  makeClip({ seconds, args: ['-vf', 'noise=alls=40:allf=t', '-preset', 'ultrafast', '-crf', 24, '-g', 15] });
const stamped = (source, edit = {}) => ({
  sources: [source],
  output: scratch('out.mp4'),
  edit: { overlays: [plainStamp()], ...edit },
});
const checksums = (file, ...args) =>
  ffmpeg(...args, '-i', file, '-f', 'framecrc', '-')
    .toString()
    .match(/0x\w{8}$/gm);

function countingReads() {
  const counted = { bytes: 0 };
  const read = (uri, position, length) => ((counted.bytes += length), diskFiles.read(uri, position, length));
  return { counted, files: { read } };
}

test('an export is the same when the first message of every kind is lost', async () => {
  const lost = new Set();
  const link = () => (message, deliver) => {
    const kind = /^\S* (\w+) [^|]*\|(?:{"type":"(\w+)"(?:,"id":\d+,"name":"(\w+)")?)?/.exec(message).slice(1).join(' ');
    if (lost.has(kind.trim())) deliver(message);
    lost.add(kind.trim());
  };
  const source = grainy(2);
  const whole = await (await startPhone()).render(stamped(source));
  const lossy = await (await startPhone({ link })).render(stamped(source));
  const calls = ['render', 'size', 'read', 'create', 'append', 'asset'].map((name) => `data call ${name}`);
  expect([...lost]).toEqual(
    expect.arrayContaining(['ping', 'pong', 'again', 'data ready', 'data result', 'data progress', ...calls]),
  );
  expect([lossy.bytes, checksums(lossy.outputUri)]).toEqual([whole.bytes, checksums(whole.outputUri)]);
});

test.each([
  ['a crash', 'engine-stopped'],
  ['a full disk', 'no-space'],
  ['a bridge that falls silent', 'engine-stopped'],
])('%s in the middle of an export is a clear failure, and leaves no file', async (fault, code) => {
  let isSilent = false;
  const link = () => (message, deliver) => isSilent || deliver(message);
  async function append(uri, base64) {
    await diskFiles.append(uri, base64);
    if (fault === 'a full disk') throw new ProblemError('no-space');
    if (fault === 'a crash') process.kill(-phone.pid, 'SIGKILL');
    isSilent = true;
  }
  const phone = await startPhone({ link, files: { append } });
  const job = stamped(grainy(6));
  await expect(phone.render(job)).rejects.toMatchObject({ problem: { code } });
  expect(readdirSync(dirname(job.output))).toEqual([]);
});

test('reads run ahead of the decoder, and the export goes on while a write is under way', async () => {
  let [reading, mostReading, writes] = [0, 0, 0];
  let onRead = () => {};
  async function read(...range) {
    onRead();
    mostReading = Math.max(mostReading, ++reading);
    await new Promise((resolve) => setTimeout(resolve, 50));
    return diskFiles.read(...range).finally(() => reading--);
  }
  // The first write ends only when more of the source is asked for, so an export that waited for it would never end.
  async function append(...chunk) {
    if (writes++ === 0) await new Promise((resolve) => (onRead = resolve));
    return diskFiles.append(...chunk);
  }
  const { outputUri } = await (await startPhone({ files: { read, append } })).render(stamped(grainy(12)));
  expect([frameTimes(outputUri).length, writes > 1, mostReading > 1]).toEqual([360, true, true]);
});

test('a trim reads its own part of the source, and a few blocks more', async () => {
  const source = grainy(30);
  const { counted, files } = countingReads();
  await (await startPhone({ files })).render(stamped(source, { trimStartMs: 14_000, trimEndMs: 16_000 }));
  const { size } = statSync(source);
  expect(size).toBeGreaterThan(50e6);
  expect(counted.bytes).toBeLessThan(size / 15 + 12e6);
});

/** The clip, with filler in its middle frames that takes it past 4 GiB. The filler is holes in a sparse file. */
function swollen(clip, isSwollen) {
  const [file, bytes, filler] = [scratch('large.mp4'), readFileSync(clip), 2 ** 24];
  const [sizesAt, start] = [bytes.indexOf('stsz') + 16, bytes.indexOf('mdat') + 4];
  writeFileSync(file, '');
  const fd = openSync(file, 'r+');
  let [from, to] = [start, start];
  for (let frame = 0; from < bytes.length; frame++) {
    const size = bytes.readUInt32BE(sizesAt + 4 * frame);
    writeSync(fd, bytes, from, size, to);
    [from, to] = [from + size, to + size];
    if (!isSwollen(frame)) continue;
    const header = Buffer.from([0, 0, 0, 0, 12, 0x80]);
    header.writeUInt32BE(filler - 4);
    writeSync(fd, header, 0, header.length, to);
    bytes.writeUInt32BE(size + filler, sizesAt + 4 * frame);
    to += filler;
  }
  // ffmpeg leaves a free box before the media, as room for a 64-bit size.
  bytes.write('\0\0\0\x01mdat', start - 16, 'latin1');
  bytes.writeBigUInt64BE(BigInt(to - start + 16), start - 8);
  writeSync(fd, bytes, 0, start, 0);
  closeSync(fd);
  return file;
}

test('a source and an output may be larger than 4 GiB', async () => {
  const args = ['-g', 10, '-bf', 0, '-crf', 40, '-movflags', 'faststart'];
  const clip = makeClip({ seconds: 11, audio: null, args });
  const source = swollen(clip, (frame) => frame >= 10 && frame < 280);
  const { counted, files } = countingReads();
  const phone = await startPhone({ files });

  const end = await phone.render(stamped(source, { trimStartMs: 10_000 }));
  expect(readStamp(frameOf(end.outputUri))).toBe('2024-03-05 14:07:10 GMT');

  const copy = await phone.render({ sources: [source], output: scratch('out.mp4'), edit: { audioMode: 'mute' } });
  onTestFinished(() => rmSync(copy.outputUri));
  expect(Math.min(statSync(source).size, statSync(copy.outputUri).size, copy.bytes)).toBeGreaterThan(2 ** 32);
  expect(checksums(copy.outputUri, '-ss', 10)).toEqual(checksums(clip, '-ss', 10));
  expect(counted.bytes).toBeLessThan(2 ** 32 / 10);
});
