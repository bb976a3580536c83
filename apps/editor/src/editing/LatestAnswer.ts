import { toProblem, type Problem } from '@video-stamp/model';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';

export type Answer<Request, Result> = { request: Request; result: Result };

/**
 * Keeps up with a request that changes faster than it is answered. One call runs at a time, requests that were passed
 * over are never sent, and the last answer stays until a newer one replaces it.
 */
export class LatestAnswer<Request, Result> {
  answer: Answer<Request, Result> | null = null;
  problem: Problem | null = null;
  private wanted: readonly string[] = [];
  private readonly ready = new Map<string, Answer<Request, Result>>();
  private busy = false;

  constructor(private readonly call: (request: Request) => Promise<Result>) {
    makeAutoObservable<this, 'wanted' | 'ready' | 'busy' | 'call'>(
      this,
      { answer: observableRef, problem: observableRef, wanted: false, ready: false, busy: false, call: false },
      { autoBind: true },
    );
  }

  /** Takes requests as JSON: first the one to show, then any to have ready. */
  want(requests: readonly string[]): void {
    this.wanted = requests;
    for (const key of this.ready.keys()) if (!requests.includes(key)) this.ready.delete(key);
    this.answer = this.current() ?? this.answer;
    this.retry();
  }

  retry(): void {
    this.problem = null;
    if (!this.busy) void this.catchUp();
  }

  private current(): Answer<Request, Result> | undefined {
    return this.wanted[0] === undefined ? undefined : this.ready.get(this.wanted[0]);
  }

  private async catchUp(): Promise<void> {
    this.busy = true;
    let key: string | undefined;
    while ((key = this.wanted.find((each) => !this.ready.has(each))) !== undefined) {
      const wasToShow = key === this.wanted[0];
      const request = JSON.parse(key) as Request;
      try {
        const answer = { request, result: await this.call(request) };
        this.ready.set(key, answer);
        runInAction(() => (this.answer = this.current() ?? (wasToShow ? answer : this.answer)));
      } catch (error) {
        if (!this.wanted.includes(key)) continue;
        if (key === this.wanted[0]) this.fail(error);
        break;
      }
    }
    this.busy = false;
  }

  /** The old answer goes, since a stamp that is out of date would show a wrong time. */
  private fail(error: unknown): void {
    this.answer = null;
    this.problem = toProblem(error);
  }
}
