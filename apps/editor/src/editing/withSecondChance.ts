import { toProblem } from '@video-stamp/model';

/** For one file of many. An engine that hangs or dies is replaced, and the file in hand is seldom to blame. */
export const withSecondChance = <Result>(call: () => Promise<Result>): Promise<Result> =>
  call().catch((error: unknown) => {
    if (toProblem(error).code !== 'engine-stopped') throw error;
    return call();
  });
