// All that the client may use beyond the language: what React Native, Node and browsers have in common.

interface AbortSignal {
  readonly aborted: boolean;
  addEventListener(type: 'abort', listener: () => void): void;
  removeEventListener(type: 'abort', listener: () => void): void;
}

declare class AbortController {
  readonly signal: AbortSignal;
  abort(): void;
}

declare function setTimeout(run: () => void, delayMs: number): number;
declare function clearTimeout(timer: number): void;
