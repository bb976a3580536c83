import { readFileSync, writeFileSync } from 'node:fs';
import { frameTimes, probe } from './readers';
import { ffmpeg, run, scratch } from './tools';

export const RATE = 48000;
const FPS = 5;

/** A 440 Hz tone at half of full scale, for as long as an ffmpeg expression holds. */
export const tone = (when: string) => `0.5*sin(2*PI*440*t)*${when}`;

type Options = { sound?: string; rate?: number; seconds?: number; fps?: number };

/** A tiny clip. `args` are ffmpeg's output options, and `sound` has an expression for each channel. */
export function makeSoundClip(name: string, args: string, options: Options = {}) {
  const { sound = tone('gte(t,0.5)'), rate = RATE, seconds = 3, fps = FPS } = options;
  const file = scratch(name);
  const picture = ['-f', 'lavfi', '-i', `color=gray:s=64x64:r=${fps}:d=${seconds}`];
  const audio = ['-f', 'lavfi', '-i', `aevalsrc='${sound}':s=${rate}:d=${seconds}`];
  const codec = name.endsWith('.webm') ? ['libvpx'] : ['libx264', '-preset', 'ultrafast'];
  ffmpeg(...picture, ...audio, '-c:v', ...codec, ...args.split(' '), file);
  return file;
}

/** One channel of an export, played back to back from where it starts beside the picture. */
export function played(file: string, channel = 0, rate = RATE) {
  const delay = Math.round(Math.max(0, Number(probe(file).audio.start_time)) * rate);
  const filter = `asetpts=N/SR/TB,pan=mono|c0=c${channel},aresample=${rate},adelay=${delay}S`;
  return new Float32Array(new Uint8Array(ffmpeg('-i', file, '-vn', '-af', filter, '-f', 'f32le', '-')).buffer);
}

/** How late an export's frames are. A clip starts with its sound's encoder delay where its container cannot hide it. */
export const pictureDelay = (file: string, fps = FPS) => frameTimes(file)[1] - 1 / fps;

/** When each tone starts that follows 0.1 s of quiet, in seconds. */
export function onsets(samples: Float32Array, rate = RATE, level = 0.08) {
  const found: number[] = [];
  let last = -Infinity;
  samples.forEach((value, i) => {
    if (Math.abs(value) < level) return;
    if (i - last > rate / 10) found.push(i / rate);
    last = i;
  });
  return found;
}

export const between = (samples: Float32Array, from: number, to: number) => samples.subarray(from * RATE, to * RATE);

export const peak = (samples: Float32Array) => samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

export const amplitude = (samples: Float32Array) =>
  Math.sqrt((2 * samples.reduce((sum, value) => sum + value * value, 0)) / samples.length);

export const pitch = (samples: Float32Array) =>
  (samples.filter((value, i) => value >= 0 && samples[i - 1] < 0).length * RATE) / samples.length;

/** The largest step away from a steady 440 Hz tone, which a click or a dropped sample would make. */
export function roughness(samples: Float32Array) {
  const factor = 2 * Math.cos((2 * Math.PI * 440) / RATE);
  return peak(samples.subarray(2).map((value, i) => value - factor * samples[i + 1] + samples[i]));
}

/** Overwrites an MP4's sound packets that start between two times. */
export function damageSound(file: string, from: number, to: number) {
  const args = ['-v', 'error', '-select_streams', 'a', '-show_entries', 'packet=pts_time,pos,size', '-of', 'json'];
  const bytes = readFileSync(file);
  for (const { pts_time: time, pos, size } of JSON.parse(run('ffprobe', ...args, file).toString()).packets) {
    if (time >= from && time < to) bytes.fill(0x5b, Number(pos), Number(pos) + Number(size));
  }
  writeFileSync(file, bytes);
  return file;
}

/** Replaces the last run of these bytes in a file. */
export function replaceBytes(file: string, before: Buffer, after: Buffer) {
  const bytes = readFileSync(file);
  after.copy(bytes, bytes.lastIndexOf(before));
  writeFileSync(file, bytes);
  return file;
}
