export * from './batch/counters';
export * from './batch/effort';
export * from './batch/item';
export * from './batch/itemChange';
export * from './batch/itemTime';
export * from './batch/fileNames';
export * from './batch/folders';
export * from './batch/run';
export * from './edit/defaults';
export * from './edit/fonts';
export * from './edit/history';
export * from './edit/lastStamp';
export * from './edit/moved';
export * from './edit/overlays';
export * from './edit/refind';
export * from './edit/reframe';
export * from './edit/trim';
export * from './edit/types';
export { aacBitrate } from './export/bitrate';
export * from './export/estimate';
export * from './export/job';
export * from './export/selfTest';
export { keepsJpegSteps } from './export/photoEstimate';
export * from './export/plan';
export * from './export/resolutions';
export * from './geometry/nudge';
export * from './geometry/placement';
export * from './geometry/pose';
export * from './geometry/shapes';
export * from './language';
export * from './media';
export * from './mediaKind';
export * from './gifLimits';
export * from './payments/contract';
export * from './payments/declines';
export * from './payments/sandbox';
export * from './photoLimits';
export * from './policy/policy';
export * from './messages/notices';
export * from './messages/problems';
export * from './problem';
export * from './time/capture';
export { captureNote } from './time/captureNote';
export * from './time/clockFix';
export * from './time/customTime';
export * from './time/typedShift';
export * from './time/exportTime';
export * from './time/format';
export * from './time/moment';
export * from './time/photoTime';
export * from './time/stampText';
export * from './time/videoTime';
export * from './time/typedTime';
export * from './units';
export * from './export/frames';
export * from './export/gifClocks';
export * from './export/stampLines';
export * from './export/stamps';
export * from './geometry/orientation';
export * from './videoLimits';
export * from './mark/appMark';
export * from './mark/blank';
export * from './mark/design';
export * from './mark/fresh';
export * from './mark/ink';
export * from './mark/lines';
export * from './mark/watermark';
export * from './mark/sketch';
export * from './mark/starters';
export * from './export/stretch';
export * from './geometry/framing';
export * from './geometry/cropping';
export * from './edit/framing';
export * from './edit/frameRange';
export * from './image/blurs';
export * from './image/colour';
export * from './image/regions';
export * from './geometry/zoom';
export * from './image/stickers';
export * from './slideshow/plan';
export * from './slideshow/forecast';
export * from './slideshow/timing';

// These load libraries. The app's bundler loads a module at its first use, unless `*` exports it.
export { editSchema, parseEdit } from './edit/schema';
export { type JobFile, parseJobFile } from './export/jobFile';
export { designSchema, markPlacementSchema, watermarkSchema, textOverlaySchema, stickerSchema } from './mark/schema';
export {
  MAX_TEMPLATE_NAME_LENGTH,
  type TemplateDraft,
  type Template,
  tidyTemplateName,
  templateNameProblem,
  nameOfCopy,
  templateDraftKeys,
  type UnnamedDraft,
  parseUnnamedDraft,
  parseTemplateDraft,
} from './mark/template';
export {
  type TemplateFile,
  templateImageBudget,
  checkTemplateFileSize,
  parseTemplateFile,
  writeTemplateFile,
} from './mark/templateFile';
export { readProduct, readPurchaseReply, readEntitlementReply, readEntitlement } from './payments/replies';
export {
  SLIDE_COUNT,
  SLIDE_MS,
  MUSIC_FADE_MS,
  type Aspect,
  ASPECTS,
  sizeOfAspect,
  type SlideLook,
  type SlideshowSettings,
  DEFAULT_SLIDESHOW,
  slideshowFor,
  type Slideshow,
  slideshowSchema,
} from './slideshow/settings';
export { REPORT_STATEMENT, type ReportRow, type ReportOptions, batchReport } from './batch/report';
export {
  CARD_FIELDS,
  type CardForm,
  type CardFault,
  EMPTY_CARD_FORM,
  cardBrand,
  cardOf,
  cardFaults,
  testCardForm,
} from './payments/cardForm';
export { type CardField, type Typed, type Keyed, digitsOf, retypeCardField } from './payments/cardTyping';
