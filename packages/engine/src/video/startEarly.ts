/** Asks for the first item at once, so that other work can fill the wait for it. Disposing ends an unread run too. */
export function startEarly<Item>(items: AsyncGenerator<Item>): AsyncIterable<Item> & Disposable {
  const first = items.next();
  // Whoever reads the items meets the failure.
  first.catch(() => undefined);
  return {
    async *[Symbol.asyncIterator]() {
      const step = await first;
      if (step.done) return;
      yield step.value;
      yield* items;
    },
    [Symbol.dispose]: () => void items.return(undefined).catch(() => undefined),
  };
}
