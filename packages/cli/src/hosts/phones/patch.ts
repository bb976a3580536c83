type Method = (this: unknown, ...args: unknown[]) => unknown;

/** The prototypes of those of these classes that exist here: a worker has no DOM. */
export const prototypesOf = (...classes: string[]): object[] =>
  classes.flatMap((name) => (Reflect.get(self, name) as { prototype: object } | undefined)?.prototype ?? []);

/** Runs `check` before every call of a method. */
export function guard(owner: object, name: string, check: (receiver: unknown, args: unknown[]) => void): void {
  const original = Reflect.get(owner, name) as Method | undefined;
  if (!original) return;
  Reflect.set(owner, name, function (this: unknown, ...args: unknown[]) {
    check(this, args);
    return original.apply(this, args);
  });
}
