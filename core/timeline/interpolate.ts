// A scale made of straight pieces.
export type Knot = [value: number, position: number];

/** `knots` ascend by value. A value beyond them stays at the nearest. */
export function interpolate(knots: readonly Knot[], value: number): number {
  let below: Knot | undefined;
  for (const above of knots) {
    if (value <= above[0]) {
      return below
        ? below[1] + ((above[1] - below[1]) * (value - below[0])) / (above[0] - below[0])
        : above[1];
    }
    below = above;
  }
  return below?.[1] ?? 0;
}
