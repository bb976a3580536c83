import type { JobSource } from '@video-stamp/model';
import type { ProjectSource } from './projects.types';

/** A job carries the time that was read at import. */
export const toJobSource = ({ info, ...file }: ProjectSource): JobSource => ({ ...file, capture: info.capture });
