import {
  DEFAULT_EXPORT,
  DEFAULT_STYLE,
  LANGUAGES,
  QUALITIES,
  RESOLUTIONS,
  STAMP_FONTS,
  STAMP_ZONES,
  type Language,
  type Quality,
  type Resolution,
  type StampStyle,
} from '@video-stamp/model';
import { Option } from 'commander';
import { ANCHORS, parseAnchor, parseColour, parseMarkText, parseShift, parseSize, styleValue } from './values';

export type StampFlags = Partial<Pick<StampStyle, 'color' | 'font' | 'format' | 'zone' | 'note' | 'markChanged'>> & {
  out: string;
  report?: string;
  anchor?: number;
  size?: number;
  box?: string;
  shift?: number;
  language?: Language;
  name?: boolean;
  counter?: boolean;
  coordinates?: boolean;
  time?: boolean;
  watermark?: string;
  logo?: string;
  template?: string;
  watermarkAnchor?: number;
  resolution?: Resolution;
  quality?: Quality;
  keepLocation?: boolean;
  force?: boolean;
  allowModified?: boolean;
};

const group = (heading: string, options: Option[]): Option[] => options.map((option) => option.helpGroup(heading));

const time = [
  new Option('--anchor <place>', `${ANCHORS.join(', ')} (the default)`).argParser(parseAnchor),
  new Option(
    '--size <pixels>',
    `on a frame whose short side is 1080 (default: ${DEFAULT_STYLE.sizePt}, more on a small one)`,
  ).argParser(parseSize),
  new Option('--color <colour>', 'of the text: rrggbb, rrggbbaa, black or white').argParser(parseColour),
  new Option('--box <colour>', 'draw a box behind the text').argParser(parseColour),
  new Option('--font <name>', 'the typeface').choices(STAMP_FONTS).default(DEFAULT_STYLE.font),
  new Option('--format <pattern>', 'a pattern, or "ISO 8601"')
    .argParser(styleValue('format'))
    .default(DEFAULT_STYLE.format),
  new Option('--zone <zone>', 'whose clock to show').choices(STAMP_ZONES).default(DEFAULT_STYLE.zone),
  new Option('--language <code>', 'of the words in the stamp').choices(LANGUAGES),
  new Option('--note <text>', 'add a line, such as a site or a job number').argParser(styleValue('note')),
  new Option('--name', "add the file's name"),
  new Option('--counter', 'add its place in the batch, as "3 / 40"'),
  new Option('--coordinates', 'add the coordinates that the file holds'),
  new Option('--mark-changed', 'add a line that says so if the time was shifted'),
];

export const STAMP_OPTIONS = [
  ...group('Output:', [
    new Option('--out <dir>', 'the folder for the stamped copies; it is made if needed').makeOptionMandatory(),
    new Option('--report <file.csv>', "list each file's capture time and SHA-256"),
    new Option('--resolution <cap>', 'on the short side').choices(RESOLUTIONS).default(DEFAULT_EXPORT.resolution),
    new Option('--quality <level>', 'of JPEG and video').choices(QUALITIES).default(DEFAULT_EXPORT.quality),
    new Option('--keep-location', "keep the location in each copy's metadata, and report it"),
    new Option('--shift <amount>', "correct the camera's clock, as +1h30m or -2d").argParser(parseShift),
  ]),
  ...group('The stamp:', time),
  ...group('A watermark:', [
    new Option('--watermark <text>', 'of text').argParser(parseMarkText).conflicts(['logo', 'template']),
    new Option('--logo <file>', 'of a picture').conflicts('template'),
    new Option('--template <file>', 'of a template that the app exported'),
    new Option('--watermark-anchor <place>', "by default the center, or the template's").argParser(parseAnchor),
    new Option('--no-time', 'draw the watermark alone').conflicts(time.map((option) => option.attributeName())),
  ]),
];
