import type { Template } from '@video-stamp/model';
import type { ReactElement } from 'react';
import { MarkGround } from './MarkGround';
import { useLentUri } from './useLentUri';

/** Fills its parent with the picture that was drawn when the template was saved. */
export function TemplatePreview({ template }: { template: Template }): ReactElement {
  const { uri, problem } = useLentUri(template.previewUri);
  return <MarkGround uri={uri} failed={problem !== undefined} />;
}
