import type { Design } from './design';
import type { MarkPlacement } from './watermark';

export const MAX_TEMPLATE_NAME_LENGTH = 40;

/** What is designed, saved and shared. */
export type TemplateDraft = Readonly<{ name: string; design: Design; placement: MarkPlacement }>;

export type Template = TemplateDraft & Readonly<{ id: string; createdAt: number; updatedAt: number }>;
