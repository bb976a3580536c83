import type { Entitlement, Template, TemplateDraft, WatermarkLayer } from '@video-stamp/model';

/** Each write is on disk when its promise resolves. One that fails changes nothing. */
export type Templates = {
  /**
   * Makes a template, or replaces the one with `id`. It takes its own copies of the design's images. A new one past the
   * limit of `entitlement`, which is Free unless given, rejects with `template-limit`.
   */
  save(draft: TemplateDraft, id?: string, entitlement?: Entitlement): Promise<Template>;
  /** Changes nothing else, so the template keeps its place in the list. */
  rename(id: string, name: string): Promise<void>;
  find(id: string): Promise<Template | null>;
  /** Rejects with `template-in-use` while an export that uses it runs. */
  remove(id: string): Promise<void>;
  /** Calls back with all templates, newest first, now and after each change. Returns how to stop. */
  watch(listener: (templates: Template[]) => void): () => void;
  /** The template as an overlay of a project, which gets its own copies of the images. */
  applyTo(projectId: string, template: Template): Promise<WatermarkLayer>;
  /** Run at start-up: clears images that no template owns, and the scratch folder. */
  recover(): Promise<void>;
};
