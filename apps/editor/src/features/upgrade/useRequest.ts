import { useRef, useState } from 'react';
import type { Outcome } from '../../stores/purchases';

export type RequestState = Outcome | { status: 'idle' | 'busy' };

export type Request = { state: RequestState; run(ask: () => Promise<Outcome>): Promise<void> };

/** One request at a time: a second tap while it runs does nothing. */
export function useRequest(): Request {
  const [state, setState] = useState<RequestState>({ status: 'idle' });
  const running = useRef(false);
  const [run] = useState(() => async (ask: () => Promise<Outcome>) => {
    if (running.current) return;
    running.current = true;
    setState({ status: 'busy' });
    setState(await ask());
    running.current = false;
  });
  return { state, run };
}
