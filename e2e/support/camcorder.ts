// x264 cannot code fields as pictures of their own, so this writes such a stream from uncompressed macroblocks.
import { writeFileSync } from 'node:fs';
import { ffmpeg, scratch } from './tools';

const bits = (value: number, count: number) => value.toString(2).padStart(count, '0');
const code = (value: number) => (value + 1).toString(2).padStart(2 * (value + 1).toString(2).length - 1, '0');
const toBytes = (text: string) => Buffer.from(text.match(/.{1,8}/g)!.map((byte) => parseInt(byte.padEnd(8, '0'), 2)));

function unit(header: number, ...parts: Buffer[]) {
  const escaped = Buffer.concat(parts)
    .toString('latin1')
    // eslint-disable-next-line no-control-regex
    .replace(/\0\0(?=[\0-\x03])/g, '\0\0\x03');
  return Buffer.concat([Buffer.of(0, 0, 0, 1, header), Buffer.from(escaped, 'latin1')]);
}

const END = Buffer.of(0x80);
export const [WIDTH, HEIGHT, BAR] = [96, 64, 8];

// Main profile, 8-bit frame numbers and picture order, not frames only, pixels of 4:3, two pictures reordered.
const VUI = `1${bits(14, 8)}00000001` + `1${code(0)}${code(0)}${code(16)}${code(16)}${code(2)}${code(3)}`;
const SIZE = `${code(WIDTH / 16 - 1)}${code(HEIGHT / 32 - 1)}`;
const SPS = unit(0x67, Buffer.of(77, 0, 30), toBytes(`1${code(4)}1${code(4)}${code(2)}0${SIZE}00101${VUI}1`));
const PPS = unit(0x68, toBytes('1100111000111100' + '1'));

/** Where the left edge of the light bar is in the field shot at this count of fields. */
export const barAt = (field: number) => (field * 4) % (WIDTH - BAR);

function slice({ field, isBottom, isIdr, isReference, frameNumber, order }) {
  const marking = isIdr ? '00' : isReference ? '0' : '';
  const header = `1${code(7)}1${bits(frameNumber, 8)}1${Number(isBottom)}${isIdr ? code(field % 7) : ''}`;
  const macroblocks = Array.from({ length: (WIDTH * HEIGHT) / 512 }, (_, i) => {
    const x = (at) => ((i * 16) % WIDTH) + (at % 16) - barAt(field);
    const samples = Array.from({ length: 384 }, (_, at) => (at >= 256 ? 128 : x(at) >= 0 && x(at) < BAR ? 220 : 30));
    const lead = i === 0 ? `${header}${bits(order % 256, 8)}${marking}1${code(1)}` : '';
    return Buffer.concat([toBytes(lead + code(25)), Buffer.from(samples)]);
  });
  return unit((isReference ? 0x60 : 0) | (isIdr ? 5 : 1), ...macroblocks, END);
}

function avchdMessage(zoneByte: number, seconds: number) {
  const entries = `18${zoneByte.toString(16).padStart(2, '0')}201407` + `19201242${10 + seconds}` + 'e001080000';
  const payload = Buffer.from(`17ee8c60f84d11d98cd60800200c9a664d44504d03${entries}`, 'hex');
  return unit(6, Buffer.of(5, payload.length), payload, END);
}

/** Frames in the order in which they are stored: each third one ahead of the two that are shown before it. */
const storedOrder = (frames: number) =>
  Array.from({ length: frames }, (_, i) => (i === 0 ? 0 : i % 3 === 1 ? i + 2 : i - 1));

const GROUP = 12;

function* pictures({ frames, bottomFirst, zoneByte }) {
  let references = 0;
  for (const frame of storedOrder(frames)) {
    const [isKey, isReference] = [frame % GROUP === 0, frame % 3 === 0];
    const fields = [0, 1].map((second) => {
      const [field, isBottom] = [2 * frame + second, Boolean(second) !== bottomFirst];
      const recovery = frame > 0 ? [unit(6, Buffer.of(6, 1, 0xc4), END)] : [];
      const lead = isKey && !second ? [SPS, PPS, avchdMessage(zoneByte, Math.floor(frame / 25)), ...recovery] : [];
      const picture = slice({
        field,
        isBottom,
        isIdr: field === 0,
        isReference,
        frameNumber: references,
        order: field,
      });
      return Buffer.concat([unit(9, Buffer.of(0x10)), ...lead, picture]);
    });
    if (isReference) references++;
    yield { frame, isKey, fields };
  }
}

function timestamp(prefix: number, ticks: number) {
  const all = bits(ticks % 2 ** 33, 33);
  return toBytes(`${bits(prefix, 4)}${all.slice(0, 3)}1${all.slice(3, 18)}1${all.slice(18)}1`);
}

/** The stream's tables, from ffmpeg: one H.264 track with the id 0x100. */
function tables() {
  const stream = ffmpeg('-f', 'lavfi', '-i', 'color=s=16x16:d=0.04', '-c:v', 'libx264', '-f', 'mpegts', '-');
  return [1, 2].map((i) => stream.subarray(i * 188, (i + 1) * 188));
}

/**
 * A camcorder's clip at 25 frames a second, shot from 2014-07-20 12:42:10 on, with open groups of 12 frames.
 * `frames` is one more than a multiple of 3. `together` puts both fields of a frame under one timestamp.
 */
export function makeFieldPairs({
  frames = 37,
  bottomFirst = false,
  zoneByte = 0x04,
  together = false,
  startTicks = 90_000,
  packetBytes = 192,
  marksKeys = true,
  dropFrames = 0,
} = {}) {
  const packets = tables();
  let [counter, stored] = [0, 0];
  for (const { frame, isKey, fields } of [...pictures({ frames, bottomFirst, zoneByte })].slice(dropFrames)) {
    for (const [second, data] of (together ? [Buffer.concat(fields)] : fields).entries()) {
      const [shown, decoded] = [frame, stored + dropFrames - 1].map((at) => startTicks + at * 3600 + second * 1800);
      const header = Buffer.of(0, 0, 1, 0xe0, 0, 0, 0x80, 0xc0, 10);
      const payload = Buffer.concat([header, timestamp(3, shown), timestamp(1, decoded), data]);
      for (let at = 0; at < payload.length;) {
        const isFirst = at === 0;
        const part = payload.subarray(at, (at += isFirst ? 182 : 184));
        const padding = Buffer.alloc(184 - part.length, 0xff);
        padding.set([padding.length - 1, isFirst && isKey && !second && marksKeys ? 0x40 : 0].slice(0, padding.length));
        const head = Buffer.of(0x47, isFirst ? 0x41 : 1, 0, (padding.length ? 0x30 : 0x10) | (counter++ & 15));
        packets.push(Buffer.concat([head, padding, part]));
      }
    }
    stored++;
  }
  const file = scratch('00001.MTS');
  writeFileSync(file, Buffer.concat(packets.flatMap((packet) => [Buffer.alloc(packetBytes - 188), packet])));
  return file;
}
