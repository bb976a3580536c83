import Joi from 'joi';
import { ProblemError } from '../problem';
import { imagesOf, MAX_DESIGN_LAYERS } from './design';
import { parseTemplateDraft, templateDraftKeys, type TemplateDraft } from './template';

const FORMAT = 'video-stamp-template';
const VERSION = 1;
const MAX_MEGABYTES = 20;
const MAX_DETAIL_LENGTH = 160;

/** A template that needs nothing else. Each `imageUri` of its design is a key of `images`, which holds base64. */
export type TemplateFile = Readonly<{ draft: TemplateDraft; images: ReadonlyMap<string, string> }>;

/** How long each of a file's images may be in base64, so that a file which is written can be read. */
export const templateImageBudget = (count: number): number => Math.min(2e6, ((MAX_MEGABYTES - 1) * 1e6) / count);

export function checkTemplateFileSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1e6) throw new ProblemError('template-file-too-large', { megabytes: MAX_MEGABYTES });
}

// Joi's own rule for base64 keeps a backtracking point for every four characters, and overflows on a large image.
const isBase64 = (text: string): boolean => text.length % 4 === 0 && !/[^A-Za-z\d+/]/.test(text.replace(/==?$/, ''));

type Fields = TemplateDraft & { format: string; version: number; images: Record<string, string> };

const fileSchema = Joi.object<Fields>({
  format: Joi.valid(FORMAT).required(),
  version: Joi.valid(VERSION).required(),
  ...templateDraftKeys,
  images: Joi.object()
    .pattern(/^[\w-]{1,40}$/, Joi.string())
    .max(MAX_DESIGN_LAYERS)
    .default({}),
});

const wrongField = (detail: string): ProblemError =>
  new ProblemError('template-file-invalid', {
    detail: detail.length > MAX_DETAIL_LENGTH ? `${detail.slice(0, MAX_DETAIL_LENGTH)}…` : detail,
  });

function parseJson(text: string): unknown {
  if (text === '') throw new ProblemError('template-file-empty');
  // Read as UTF-8, UTF-16 has a zero beside each letter, and a Windows code page has U+FFFD for each accent.
  if (/[\0\ufffd]/.test(text)) {
    const start = text.slice(0, 1000).replaceAll('\0', '');
    throw new ProblemError(start.includes(FORMAT) ? 'template-file-encoding' : 'not-a-template');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new ProblemError(text.includes(FORMAT) ? 'template-file-damaged' : 'not-a-template');
  }
}

export function parseTemplateFile(text: string): TemplateFile {
  // `trim` also takes off a byte order mark.
  const json = parseJson(text.trim()) as Partial<Record<keyof Fields, unknown>> | null;
  if (json?.format !== FORMAT) throw new ProblemError('not-a-template');
  if (typeof json.version === 'number' && json.version > VERSION)
    throw new ProblemError('template-file-version', { found: json.version, known: VERSION });
  const result = fileSchema.validate(json);
  if (result.error) throw wrongField(result.error.message);

  const draft = parseTemplateDraft(result.value);
  const embedded = new Map(Object.entries(result.value.images));
  const images = imagesOf(draft.design).map((name): [string, string] => {
    const base64 = embedded.get(name);
    if (base64 === undefined) throw wrongField(`"imageUri" must be a key of "images", not "${name}"`);
    if (!isBase64(base64)) throw new ProblemError('template-image-broken', { name });
    return [name, base64];
  });
  return { draft, images: new Map(images) };
}

/** Plain ASCII, which no editor's choice of code page can harm. */
export function writeTemplateFile({ draft: { name, design, placement }, images }: TemplateFile): string {
  const fields = { format: FORMAT, version: VERSION, name, design, placement, images: Object.fromEntries(images) };
  const escape = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return `${JSON.stringify(fields, null, 2).replace(/[\u007f-\uffff]/g, escape)}\n`;
}
