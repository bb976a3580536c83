import { ProblemError } from '@video-stamp/model';
import type { Io } from '../../context';

/**
 * An `Io` for one call. `discard` removes what the call made and bars it from changing anything more, so that a
 * cancelled call that is still winding down cannot touch the file of a retry.
 */
export function trackOutputs(hostIo: Io): { io: Io; discard(): Promise<void> } {
  const made = new Set<string>();
  const changes = new Set<Promise<unknown>>();
  let discarded = false;

  async function change<Result>(run: () => Promise<Result>): Promise<Result> {
    if (discarded) throw new ProblemError('cancelled');
    const done = run();
    changes.add(done);
    return done.finally(() => changes.delete(done));
  }

  const io: Io = {
    ...hostIo,
    create: (uri) =>
      change(async () => {
        made.add(uri);
        const file = await hostIo.create(uri);
        return {
          write: (position, bytes) => change(() => file.write(position, bytes)),
          appendFrom: (source, pieces) => change(() => file.appendFrom(source, pieces)),
          close: () => change(() => file.close()),
        };
      }),
    async remove(uri) {
      // A call removes its output because it failed, and that failure is the one to report.
      if (!discarded && made.delete(uri)) await Promise.allSettled([change(() => hostIo.remove(uri))]);
    },
  };

  async function discard(): Promise<void> {
    discarded = true;
    await Promise.allSettled(changes);
    await Promise.allSettled([...made].map((uri) => hostIo.remove(uri)));
  }

  return { io, discard };
}
