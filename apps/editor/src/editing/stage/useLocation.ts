import type { Location, SourceFile } from '@video-stamp/model';
import type { ProjectSource } from '../../data/projects.types';
import { engine } from '../../platform/engine';
import { useLatestAnswer } from '../useLatestAnswer';

const readLocation = async ({ file }: { file?: SourceFile }): Promise<Location | undefined> =>
  file && (await engine.inspect(file)).location;

/** Where a file was shot. If its project stored only that it has a location, the file is read again when `needed`. */
export function useLocation({ uri, name, info }: ProjectSource, needed: boolean): Location | undefined {
  const unread = needed && info.hasLocation && !info.location;
  const { answer } = useLatestAnswer(readLocation, unread ? { file: { uri, name } } : {});
  return info.location ?? (answer?.request.file?.uri === uri ? answer.result : undefined);
}
