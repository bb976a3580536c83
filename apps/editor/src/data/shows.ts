import type { Model } from '@nozbe/watermelondb';
import { DEFAULT_SLIDESHOW, type Aspect, type Slideshow } from '@video-stamp/model';
import { table } from './database';
import type { Project, Show } from './projects.types';

type SlideColumns = { project_id: string; image_uri: string; order: number; duration_ms: number };
type SettingsColumns = {
  project_id: string;
  aspect: Aspect;
  letterbox_color: string;
  music_uri: string | null;
  music_offset_ms: number;
  music_loop: boolean;
  fade_out: boolean;
};

const slideRows = table<SlideColumns>('slides');
const settingsRows = table<SettingsColumns>('slideshow_settings');

export const sourcesOf = ({ slides: [first, ...rest] }: Show): Project['sources'] => {
  if (!first) throw new Error('A slideshow has no slide');
  return [first.source, ...rest.map(({ source }) => source)];
};

/** A slideshow as the engine takes it. */
export const toSlideshow = ({ slides, settings }: Show): Slideshow => ({
  ...settings,
  durationsMs: slides.map(({ durationMs }) => durationMs),
});

/** Throws if the slides and the project's sources disagree. */
export async function readShow({ id, sources }: Project): Promise<Show> {
  const [rows, [stored]] = await Promise.all([slideRows.where('project_id', id), settingsRows.where('project_id', id)]);
  const slides = rows
    .map(({ columns }) => columns)
    .sort((a, b) => a.order - b.order)
    .map((slide) => {
      const source = sources.find(({ uri }) => uri === slide.image_uri);
      if (!source) throw new Error(`Nothing is known about ${slide.image_uri}`);
      return { id: slide.id, source, durationMs: slide.duration_ms };
    });
  if (slides.length !== sources.length) throw new Error('A slideshow lacks some of its slides');
  if (!stored) return { slides, settings: DEFAULT_SLIDESHOW };
  const { aspect, letterbox_color, music_uri, music_offset_ms, music_loop, fade_out } = stored.columns;
  const music = { musicUri: music_uri ?? undefined, musicOffsetMs: music_offset_ms, musicLoop: music_loop };
  return { slides, settings: { aspect, letterboxColor: letterbox_color, ...music, fadeOut: fade_out } };
}

/** The changes that make a project's rows hold `show`, or with null remove them. For `batch`. */
export async function prepareShow(projectId: string, show: Show | null): Promise<Model[]> {
  const owner = { project_id: projectId };
  const slides = (show?.slides ?? []).map(({ id, source, durationMs }, order) => ({
    id,
    ...owner,
    image_uri: source.uri,
    order,
    duration_ms: durationMs,
  }));
  const settings = (show ? [show.settings] : []).map((each) => ({
    id: projectId,
    ...owner,
    aspect: each.aspect,
    letterbox_color: each.letterboxColor,
    music_uri: each.musicUri ?? null,
    music_offset_ms: each.musicOffsetMs,
    music_loop: each.musicLoop,
    fade_out: each.fadeOut,
  }));
  const [oldSlides, oldSettings] = await Promise.all([
    slideRows.where('project_id', projectId),
    settingsRows.where('project_id', projectId),
  ]);
  return [...slideRows.prepareReplace(oldSlides, slides), ...settingsRows.prepareReplace(oldSettings, settings)];
}
