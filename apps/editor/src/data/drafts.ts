import { imagesOf, parseUnnamedDraft, type UnnamedDraft } from '@video-stamp/model';
import { values, write } from './database';
import { emptyExcept } from './emptyExcept';
import { DRAFT_IMAGES_FOLDER } from './paths';

const keyOf = (templateId = 'new'): string => `design-draft-v1/${templateId}`;

/** What the designer holds and has not saved: one draft for each template, and one, with no id, for a new design. */
export const drafts = {
  async find(templateId: string | undefined): Promise<UnnamedDraft | null> {
    try {
      const stored = await values.get<unknown>(keyOf(templateId));
      return stored === undefined ? null : parseUnnamedDraft(stored);
    } catch (error) {
      console.warn('A stored draft could not be read', templateId, error);
      return null;
    }
  },

  set: (templateId: string | undefined, draft: UnnamedDraft | null): Promise<void> =>
    write(() => (draft ? values.set(keyOf(templateId), draft) : values.remove(keyOf(templateId)))),

  /** Clears the images that no draft shows. Only at start-up, since an undo in the designer may bring one back. */
  async recover(templateIds: string[]): Promise<void> {
    const all = await Promise.all([undefined, ...templateIds].map(drafts.find));
    await emptyExcept(
      DRAFT_IMAGES_FOLDER,
      all.flatMap((draft) => (draft ? imagesOf(draft.design) : [])),
    );
  },
};
