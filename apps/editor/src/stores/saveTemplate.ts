import type { Template, TemplateDraft } from '@video-stamp/model';
import { templates } from '../data/templates';
import { entitlementStore } from './entitlement';

/** Makes a template, or replaces the one with `id`, within this user's limit. */
export const saveTemplate = (draft: TemplateDraft, id?: string): Promise<Template> =>
  templates.save(draft, id, entitlementStore.value);
