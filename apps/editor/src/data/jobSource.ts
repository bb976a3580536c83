import type { JobSource } from '@video-stamp/model';
import type { ProjectSource } from './projects.types';

/** A job carries the time that was read at import. */
export const toJobSource = ({ uri, name, modifiedMs, libraryMs, info }: ProjectSource): JobSource => ({
  uri,
  name,
  modifiedMs,
  libraryMs,
  capture: info.capture,
});
