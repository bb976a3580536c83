import { useLayoutEffect, useState } from 'react';
import { LatestAnswer } from './LatestAnswer';

/** Asks the engine as `request` changes, and has `next` ready ahead of need. Read it in an `observer`. */
export function useLatestAnswer<Request, Result>(
  call: (request: Request) => Promise<Result>,
  request: Request,
  next: Request = request,
): LatestAnswer<Request, Result> {
  const [latest] = useState(() => new LatestAnswer(call));
  const [now, soon] = [JSON.stringify(request), JSON.stringify(next)];
  useLayoutEffect(() => latest.want([now, soon]), [latest, now, soon]);
  useLayoutEffect(() => () => latest.want([]), [latest]);
  return latest;
}
