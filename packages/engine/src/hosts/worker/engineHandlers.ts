import { ProblemError } from '@video-stamp/model';
import type { CallOptions, EngineCalls } from '../../api';
import { calls } from '../../calls';
import type { Handlers } from '../../client/peer';
import type { Context, Io } from '../../context';
import { withWatchedTransfers } from '../../device/watchdog';
import { trackOutputs } from './outputs';

/** The least time between two reports of progress: each one wakes the app's JavaScript thread. */
const PROGRESS_INTERVAL_MS = 100;

function throttled(onProgress: Context['onProgress']): Context['onProgress'] {
  let lastMs = -Infinity;
  return (fraction) => {
    if (fraction < 1 && performance.now() - lastMs < PROGRESS_INTERVAL_MS) return;
    lastMs = performance.now();
    onProgress(fraction);
  };
}

/** The engine's calls, each of which ends at once when it is aborted and leaves no file when it fails. */
export function engineHandlers(hostIo: Io): Handlers<EngineCalls> {
  const running = new Set<(reason: Error) => void>();

  // An error in a codec's callback reaches no call, which would then wait for ever. The worker itself lives on.
  addEventListener('error', (event) => {
    event.preventDefault();
    running.forEach((stop) => stop(new ProblemError('unexpected', { detail: event.message })));
  });

  const handler =
    <Request, Result>(call: (request: Request, context: Context) => Promise<Result>) =>
    async (request: Request, { signal, onProgress }: Required<CallOptions>): Promise<Result> => {
      const { io, discard } = trackOutputs(withWatchedTransfers(hostIo));
      const controller = new AbortController();
      const stop = (reason: Error): void => controller.abort(reason);
      signal.addEventListener('abort', () => stop(new ProblemError('cancelled')));
      running.add(stop);
      try {
        return await new Promise((resolve, reject) => {
          controller.signal.addEventListener('abort', () => reject(controller.signal.reason as Error));
          call(request, { io, signal: controller.signal, onProgress: throttled(onProgress) }).then(resolve, reject);
        });
      } catch (error) {
        await discard();
        throw error;
      } finally {
        running.delete(stop);
      }
    };

  return {
    inspect: handler(calls.inspect),
    inspectSound: handler(calls.inspectSound),
    frame: handler(calls.frame),
    frameSpan: handler(calls.frameSpan),
    sprite: handler(calls.sprite),
    mark: handler(calls.mark),
    design: handler(calls.design),
    sha256: handler(calls.sha256),
    userAgent: handler(calls.userAgent),
    selfTest: handler(calls.selfTest),
    render: handler(calls.render),
  };
}
