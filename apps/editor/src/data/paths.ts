import type { OutputFormat } from '@video-stamp/model';
import { randomUUID } from 'expo-crypto';

export const PROJECTS_FOLDER = 'projects';
export const TEMPLATES_FOLDER = 'templates';
/** Holds what nothing owns yet, and is emptied at start-up. */
export const SCRATCH_FOLDER = 'scratch';
/** For the images of a design that has not been saved. */
export const DRAFT_IMAGES_FOLDER = 'drafts';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_STEM_CHARACTERS = 56;
// It holds a letter, so that the end of `Visit 2024.03.05` is not taken for one.
const EXTENSION = /\.(?=\d*[a-z])[a-z\d]{1,5}$/i;
// What file systems forbid, what URIs give a meaning to, and marks that hide or reorder text.
const UNSAFE = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#[\]^`{};]/gu;

function safeStem(name: string): string {
  const stem = name.replace(UNSAFE, '_').replace(/^[.\s]+/, '');
  return [...stem].slice(0, MAX_STEM_CHARACTERS).join('').trim() || 'media';
}

export const newProjectId = (): string => randomUUID();

export const projectFolder = (id: string): string => `${PROJECTS_FOLDER}/${id}`;

export const exportsFolder = (id: string): string => `${projectFolder(id)}/exports`;

export const projectImagesFolder = (id: string): string => `${projectFolder(id)}/images`;

export const slidesFolder = (id: string): string => `${projectFolder(id)}/slides`;

/** For the copies of a batch's files. */
export const itemsFolder = (id: string): string => `${projectFolder(id)}/items`;

/** For originals that were found again. */
export const originalsFolder = (id: string): string => `${projectFolder(id)}/originals`;

export const soundsFolder = (id: string): string => `${projectFolder(id)}/sounds`;

export const templateFolder = (id: string): string => `${TEMPLATES_FOLDER}/${id}`;

const extensionOf = (name: string): string => EXTENSION.exec(name)?.[0].toLowerCase() ?? '';

/** Keeps only the extension of `name`, which players go by. */
export const sourcePath = (id: string, name: string): string => `${projectFolder(id)}/source${extensionOf(name)}`;

/** A path that was never used, so whatever has been drawn from a path stays true. */
export const newPathIn = (folder: string, name = ''): string => `${folder}/${randomUUID()}${extensionOf(name)}`;

/** A new path at each call, so that an export never writes over the one before it. */
export const outputPath = (id: string, sourceName: string, format: OutputFormat): string =>
  `${exportsFolder(id)}/${randomUUID()}/${safeStem(sourceName.replace(EXTENSION, ''))}-stamped.${format}`;

export const templateFilePath = (name: string): string =>
  `${newPathIn(SCRATCH_FOLDER)}/${safeStem(name)}.template.json`;

/** Keeps the name, which is what the user knows a sound by. */
export const soundPath = (id: string, name: string): string =>
  `${newPathIn(soundsFolder(id))}/${safeStem(name.replace(EXTENSION, ''))}${extensionOf(name)}`;

export const thumbnailPath = (sourceName: string, atMs: number): string =>
  `${newPathIn(SCRATCH_FOLDER)}/${safeStem(sourceName.replace(EXTENSION, ''))}-${Math.round(atMs)}ms.jpg`;
