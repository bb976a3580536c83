type KeyEvent = { key: string; preventDefault(): void };

/** Props that answer a hardware keyboard on the web, by `KeyboardEvent.key`. Phones ignore them. */
export const onKeys = (handlers: Record<string, () => void>): object => ({
  onKeyDown(event: KeyEvent): void {
    const handler = handlers[event.key];
    if (!handler) return;
    event.preventDefault();
    handler();
  },
});
