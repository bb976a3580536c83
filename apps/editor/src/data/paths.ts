import type { OutputFormat } from '@video-stamp/model';
import { randomUUID } from 'expo-crypto';

export const PROJECTS_FOLDER = 'projects';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_STEM_CHARACTERS = 56;
// It holds a letter, so that the end of `Visit 2024.03.05` is not taken for one.
const EXTENSION = /\.(?=\d*[a-z])[a-z\d]{1,5}$/i;
// What file systems forbid, what URIs give a meaning to, and marks that hide or reorder text.
const UNSAFE = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#[\]^`{};]/gu;

function safeStem(name: string): string {
  const stem = name
    .replace(EXTENSION, '')
    .replace(UNSAFE, '_')
    .replace(/^[.\s]+/, '');
  return [...stem].slice(0, MAX_STEM_CHARACTERS).join('').trim() || 'media';
}

export const newProjectId = (): string => randomUUID();

export const projectFolder = (id: string): string => `${PROJECTS_FOLDER}/${id}`;

export const exportsFolder = (id: string): string => `${projectFolder(id)}/exports`;

/** Keeps only the extension of `name`, which players go by. */
export const sourcePath = (id: string, name: string): string =>
  `${projectFolder(id)}/source${EXTENSION.exec(name)?.[0].toLowerCase() ?? ''}`;

/** A new path at each call, so that an export never writes over the one before it. */
export const outputPath = (id: string, sourceName: string, format: OutputFormat): string =>
  `${exportsFolder(id)}/${randomUUID()}/${safeStem(sourceName)}-stamped.${format}`;
