import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Engine } from '@video-stamp/engine/client';
import { checkTemplateFileSize, mapImages, parseEdit, parseTemplateFile, type EditSpec } from '@video-stamp/model';
import { cleanUpByExit } from '../cleanUp';
import { sourceFile } from '../files/source';
import { CliError, wordError } from '../messages';
import type { StampFlags } from './options';

/** The engine reads images from files, so a template's are put in a folder that lasts as long as the command. */
async function templateMark(path: string): Promise<object> {
  const { uri } = await sourceFile(path);
  checkTemplateFileSize(statSync(uri).size);
  const { draft, images } = parseTemplateFile(readFileSync(uri, 'utf8'));
  const folder = mkdtempSync(join(tmpdir(), 'video-stamp-template-'));
  cleanUpByExit(() => rmSync(folder, { recursive: true, force: true }));
  // Two names may differ only in case.
  const pathOf = (name: string): string => join(folder, String([...images.keys()].indexOf(name)));
  images.forEach((base64, name) => writeFileSync(pathOf(name), base64, 'base64'));
  return { ...draft.placement, design: mapImages(draft.design, pathOf) };
}

/** Opened now, or each file of the batch would fail for it as if the fault were its own. */
async function logoMark(path: string, engine: Engine): Promise<object> {
  const source = await sourceFile(path);
  await engine.inspect(source);
  return { imageUri: source.uri };
}

async function markOf({ watermark, logo, template }: StampFlags, engine: Engine): Promise<object | null> {
  const path = logo ?? template;
  if (path === undefined) return watermark === undefined ? null : { text: watermark };
  return (logo === undefined ? templateMark(path) : logoMark(path, engine)).catch((error: unknown) => {
    throw new CliError('bad-watermark', { path, detail: wordError(error) });
  });
}

/** The one edit that the options describe. */
export async function sharedEdit(flags: StampFlags, engine: Engine): Promise<EditSpec> {
  const { anchor, color, font, format, zone, note, markChanged, watermarkAnchor, time = true } = flags;
  const mark = await markOf(flags, engine);
  if (!mark && (!time || watermarkAnchor !== undefined)) throw new CliError('no-watermark');
  const lines = {
    note,
    markChanged,
    showName: flags.name,
    showCounter: flags.counter,
    showCoordinates: flags.coordinates,
  };
  const style = { sizePt: flags.size, boxColor: flags.box, color, font, format, zone, ...lines };
  const moved = watermarkAnchor !== undefined && { anchor: watermarkAnchor, offsetX: 0, offsetY: 0 };
  return parseEdit({
    clock: { shiftMs: flags.shift },
    overlays: [
      ...(mark ? [{ kind: 'watermark', ...mark, ...moved }] : []),
      ...(time ? [{ kind: 'timestamp', anchor, style }] : []),
    ],
  });
}
