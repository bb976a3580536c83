import type { NoticeCode } from '../problem';
import type { Moment } from './moment';

export type CaptureSource = 'embedded' | 'name' | 'estimated' | 'library' | 'modified';

/** When a file was shot, where that came from, and each reason to doubt it. A video's is that of its first frame. */
export type CaptureTime = { moment: Moment; source: CaptureSource; doubts: NoticeCode[] };
