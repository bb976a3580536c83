/** A copy of the list in which the item at `from` stands at `to`, or at the nearer end. */
export function moved<Item>(list: readonly Item[], from: number, to: number): Item[] {
  const copy = [...list];
  copy.splice(Math.max(0, to), 0, ...copy.splice(from, 1));
  return copy;
}
