import { extensionOf, safeStem, stemOf, type OutputFormat } from '@video-stamp/model';
import { lightFormat } from 'date-fns/lightFormat';
import { randomUUID } from 'expo-crypto';

export const PROJECTS_FOLDER = 'projects';
export const TEMPLATES_FOLDER = 'templates';
/** Holds what nothing owns yet, and is emptied at start-up. */
export const SCRATCH_FOLDER = 'scratch';
/** For the images of a design that has not been saved. */
export const DRAFT_IMAGES_FOLDER = 'drafts';
/** For the images of the watermarks that were last used. */
export const LAST_MARK_FOLDER = 'last-mark';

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

/** Keeps only the extension of `name`, which players go by. */
export const sourcePath = (id: string, name: string): string => `${projectFolder(id)}/source${extensionOf(name)}`;

/** A path that was never used, so whatever has been drawn from a path stays true. */
export const newPathIn = (folder: string, name = ''): string => `${folder}/${randomUUID()}${extensionOf(name)}`;

/** A new path at each call, so that an export never writes over the one before it. */
export const outputPath = (id: string, stem: string, format: OutputFormat): string =>
  `${exportsFolder(id)}/${randomUUID()}/${stem}.${format}`;

export const outputsFolder = (id: string): string => `${projectFolder(id)}/outputs`;

/** The folder is what tidying goes by, since iOS lists a name with accents in another normal form. */
export const batchOutputPath = (id: string, order: number, name: string): string =>
  `${outputsFolder(id)}/${order}/${name}`;

const batchStem = (createdAt: number): string => `batch-${lightFormat(createdAt, 'yyyy-MM-dd-HHmm')}`;

export const batchReportPath = (id: string, createdAt: number): string =>
  `${exportsFolder(id)}/report/${batchStem(createdAt)}-report.csv`;

export const batchZipPath = (id: string, createdAt: number): string =>
  `${SCRATCH_FOLDER}/${id}/${batchStem(createdAt)}.zip`;

export const templateFilePath = (name: string): string =>
  `${newPathIn(SCRATCH_FOLDER)}/${safeStem(name)}.template.json`;

/** Keeps the name, which is what the user knows a sound by. */
export const soundPath = (id: string, name: string): string =>
  `${newPathIn(soundsFolder(id))}/${stemOf(name)}${extensionOf(name)}`;

export const thumbnailPath = (sourceName: string, atMs: number): string =>
  `${newPathIn(SCRATCH_FOLDER)}/${stemOf(sourceName)}-${Math.round(atMs)}ms.jpg`;
