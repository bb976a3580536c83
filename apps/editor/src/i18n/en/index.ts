import { notices, problems } from '@video-stamp/model';
import { common } from './common';
import { editor } from './editor';
import { timestamp } from './timestamp';

export const en = { common, editor, notices, problems, timestamp };
