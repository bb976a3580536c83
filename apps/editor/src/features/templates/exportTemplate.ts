import {
  imagesOf,
  mapImages,
  shrinkToFit,
  templateImageBudget,
  writeTemplateFile,
  type SourceMs,
  type Template,
} from '@video-stamp/model';
import { base64Of, drawImage } from '../../data/designImages';
import { templateFilePath } from '../../data/paths';
import { engine } from '../../platform/engine';
import { files } from '../../platform/files';
import { gallery } from '../../platform/gallery';

const LONGEST_SIDE = 2048;

/** Drawn anew, so that only its pixels travel, and never where or with what it was shot. A PNG stays lossless. */
async function packImage(uri: string, budget: number): Promise<string> {
  const info = await engine.inspect({ uri, name: '' });
  for (let side = LONGEST_SIDE; ; side *= 0.7) {
    const within = shrinkToFit(info, { width: side, height: side });
    const base64 =
      info.codec === 'png'
        ? await drawImage(uri, within)
        : base64Of(await engine.frame({ uri, atMs: 0 as SourceMs, within }));
    if (base64.length <= budget) return base64;
  }
}

/** Hands a template over as one file: to the share sheet on a phone, to the downloads in a browser. */
export async function exportTemplate(template: Template): Promise<'shared' | 'downloaded'> {
  const uris = imagesOf(template.design);
  const keyOf = (uri: string): string => `image-${uris.indexOf(uri) + 1}`;
  const images = new Map<string, string>();
  for (const uri of uris) images.set(keyOf(uri), await packImage(uri, templateImageBudget(uris.length)));
  const text = writeTemplateFile({ draft: { ...template, design: mapImages(template.design, keyOf) }, images });

  // It stays until the next start, because the app that receives it may read it late.
  const file = { path: templateFilePath(template.name), mimeType: 'application/json' };
  await files.write(file.path, text, 'utf8');
  if (gallery.destination === 'downloads') {
    await gallery.save(file);
    return 'downloaded';
  }
  await gallery.share(file);
  return 'shared';
}
