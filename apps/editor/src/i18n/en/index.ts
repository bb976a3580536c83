import { notices, problems } from '@video-stamp/model';
import { batch } from './batch';
import { batchExport } from './batchExport';
import { common } from './common';
import { designer } from './designer';
import { editor } from './editor';
import { exporting } from './exporting';
import { framing } from './framing';
import { gif } from './gif';
import { home } from './home';
import { image } from './image';
import { importing } from './importing';
import { incoming } from './incoming';
import { limits } from './limits';
import { projects } from './projects';
import { settings } from './settings';
import { slideshow } from './slideshow';
import { templates } from './templates';
import { timestamp } from './timestamp';
import { tools } from './tools';
import { upgrade } from './upgrade';
import { video } from './video';
import { watermark } from './watermark';

export const en = {
  batch,
  batchExport,
  common,
  designer,
  editor,
  exporting,
  framing,
  gif,
  home,
  image,
  importing,
  incoming,
  limits,
  notices,
  problems,
  projects,
  settings,
  slideshow,
  templates,
  timestamp,
  tools,
  upgrade,
  video,
  watermark,
};
