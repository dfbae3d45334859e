/** Combines two lists that must be as long as each other, item by item. */
export function zip<A, B, Result>(as: A[], bs: B[], combine: (a: A, b: B) => Result): Result[] {
  if (as.length !== bs.length) throw new RangeError(`Cannot pair ${as.length} with ${bs.length}`);
  return as.map((a, index) => combine(a, bs[index] as B));
}
