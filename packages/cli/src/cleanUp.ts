const duties = new Set<() => void>();

// Last in, first out, as with nested `finally` blocks.
process.on('exit', () => [...duties].reverse().forEach((duty) => duty()));

/** Returns a function that does `duty`. If the process exits before that is called, `duty` is done then. */
export function cleanUpByExit(duty: () => void): () => void {
  duties.add(duty);
  return () => {
    if (duties.delete(duty)) duty();
  };
}
