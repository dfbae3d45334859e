/** The steps are a rest, a letter, a rest and so on, and end in a rest. */
export interface Step {
  /** Its place in each frame's costs. */
  sound: number;
  /** A way here from an earlier step that takes no time. */
  leap?: { from: number; cost: number };
}

const NEVER = Number.POSITIVE_INFINITY;
/** The other moves are the number of steps gone forward: 0, 1 or 2. */
const LEAP = 3;

/** The step that each frame belongs to, on the cheapest way through them all: Viterbi's search. */
export function search(frameCosts: number[][], steps: Step[]): number[] {
  const sounds = Uint8Array.from(steps, ({ sound }) => sound);
  // Only a rest tells a doubled letter from a long one.
  const needsNoRest = sounds.map((sound, at) => Number(at % 2 === 1 && sound !== sounds[at - 2]));
  const leaps = steps.flatMap(({ leap }, to) => (leap ? [{ ...leap, to }] : []));
  const totals = new Float64Array(steps.length).fill(NEVER).fill(0, 0, 1);

  const takeLeaps = (moves: Uint8Array) => {
    for (const { from, to, cost } of leaps) {
      const total = (totals[from] ?? NEVER) + cost;
      if (total < (totals[to] ?? NEVER)) [totals[to], moves[to]] = [total, LEAP];
    }
    return moves;
  };
  takeLeaps(new Uint8Array(steps.length));

  const movesByFrame = frameCosts.map((costs) => {
    const moves = new Uint8Array(steps.length);
    // Going backwards, the earlier steps still hold the totals of the frame before.
    for (let at = steps.length - 1; at >= 0; at--) {
      let least = NEVER;
      const farthest = Math.min(at, needsNoRest[at] ? 2 : 1);
      for (let move = 0; move <= farthest; move++) {
        const total = totals[at - move] ?? NEVER;
        if (total >= least) continue;
        least = total;
        moves[at] = move;
      }
      totals[at] = least + (costs[sounds[at] ?? 0] ?? NEVER);
    }
    return takeLeaps(moves);
  });
  return retrace(movesByFrame, steps);
}

function retrace(movesByFrame: Uint8Array[], steps: Step[]): number[] {
  const path: number[] = [];
  let at = steps.length - 1;
  for (const moves of movesByFrame.toReversed()) {
    while (moves[at] === LEAP) at = steps[at]?.leap?.from ?? 0;
    path.push(at);
    at -= moves[at] ?? 0;
  }
  return path.reverse();
}
