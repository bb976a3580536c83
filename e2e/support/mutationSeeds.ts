// One tiny whole file for each container, codec and photo format, with the tags that our parsers read.
import { setEditList } from './boxes';
import { makeClip, makePhoto } from './fixtures';
import { makeGif } from './gifs';
import { run, scratch } from './tools';

const TAGS = {
  DateTimeOriginal: '2024:03:05 23:07:00',
  OffsetTimeOriginal: '+09:00',
  SubSecTimeOriginal: 25,
  'XMP:DateCreated': '2024:03:05 23:07:00+09:00',
  'Orientation#': 6,
  Make: 'Apple',
  GPSLatitude: 35.6,
  GPSLatitudeRef: 'N',
  GPSLongitude: 139.7,
  GPSLongitudeRef: 'E',
};
const DATED = ['-metadata', 'creation_time=2024-03-05T14:07:00Z', '-metadata', 'location=+35.6+139.7/'];
const HEVC = ['-c:v', 'libx265', '-x265-params', 'log-level=none:info=0'];

const clip = (name, options = {}, args = []) =>
  makeClip({ name, size: '96x64', seconds: 0.4, fps: 10, ...options, args: ['-crf', 35, ...DATED, ...args] });

const photo = (name) => makePhoto({ name, size: '96x64', tags: TAGS });

function converted(name, command, ...args) {
  const file = scratch(name);
  run(command, photo('photo.jpg'), ...args, file);
  return file;
}

const cuts = [
  [0, 0.1],
  [0.3, 0.4],
];

export const SEEDS = {
  mp4: () => clip('VID_20240305_230700.mp4', { rotation: 90 }),
  mov: () => setEditList(clip('IMG_0001.mov', { created: '2024-03-05T23:07:00+0900' }), cuts),
  hevc: () => clip('PXL_20240305_140700123.mp4', { audio: null }, [...HEVC, '-tag:v', 'hvc1']),
  pcm: () => clip('DSC_0001.mov', { audio: 'pcm_s16le' }, ['-ar', 8000]),
  fragmented: () => clip('2024-03-05 23.07.00.mp4', {}, ['-g', 2, '-movflags', 'frag_keyframe+empty_moov']),
  mkv: () => clip('clip.mkv', { audio: 'flac' }, ['-ar', 8000]),
  webm: () => clip('clip.webm', { audio: 'libopus' }, ['-c:v', 'libvpx-vp9']),
  mts: () => clip('00001.mts', { audio: 'ac3' }),
  gif: () => makeGif({ name: 'IMG_20240305_230700.gif', size: '48x32', frames: 4, args: ['-O2', '--colors=32'] }),
  jpeg: () => photo('IMG-20240203-WA0001.jpg'),
  progressive: () => converted('IMG_20240305_230700.jpg', 'convert', '-interlace', 'Plane'),
  cmyk: () => converted('print.jpg', 'convert', '-colorspace', 'CMYK'),
  png: () => photo('Screenshot 2024-03-05 at 11.07.00 PM.png'),
  webp: () => converted('photo.webp', 'cwebp', '-metadata', 'all', '-o'),
  heic: () => converted('photo.heic', 'heif-enc', '-o'),
  avif: () => converted('photo.avif', 'avifenc', '--speed', 10),
};
