// Keeps markers apart. Whether a point is kept depends only on the points within reach of it, never on a view's edges.
import { uniqBy } from 'es-toolkit';
import type { WorldPoint } from './area';

/** Each round fills gaps that the last one left. More rounds would pack a little tighter, and reach further. */
const ROUNDS = 3;

/** Points more than this many spacings apart have no say in whether each other is kept. */
export const REACH_IN_SPACINGS = 2 * ROUNDS;

interface Grid {
  add(point: WorldPoint): void;
  /** Whether a point that was added lies nearer than the spacing. */
  crowds(point: WorldPoint): boolean;
}

/** Cells are at least two spacings wide, so a point's neighbours lie in the four cells at its nearest corner. */
function createGrid(spacing: number): Grid {
  const side = Math.max(1, Math.floor(0.5 / spacing));
  const limit = spacing * spacing;
  const cells = new Map<number, WorldPoint[]>();

  function crowdedIn(row: number, column: number, x: number, y: number): boolean {
    const cell = cells.get(row * side + ((column + side) % side));
    if (cell === undefined) return false;
    for (let index = cell.length - 1; index >= 0; index--) {
      const other = cell[index]!;
      const apart = other.x > x ? other.x - x : x - other.x;
      const across = apart > 0.5 ? 1 - apart : apart;
      const down = other.y - y;
      if (across * across + down * down < limit) return true;
    }
    return false;
  }

  // `| 0` rounds down without a call, which counts where there is no JIT compiler.
  return {
    add(point) {
      const key = ((point.y * side) | 0) * side + (((point.x * side) | 0) % side);
      const cell = cells.get(key);
      if (cell) cell.push(point);
      else cells.set(key, [point]);
    },
    crowds({ x, y }) {
      const row = (y * side) | 0;
      const column = (x * side) | 0;
      if (crowdedIn(row, column, x, y)) return true;
      const nextRow = y * side - row < 0.5 ? row - 1 : row + 1;
      const nextColumn = x * side - column < 0.5 ? column - 1 : column + 1;
      return (
        crowdedIn(row, nextColumn, x, y) ||
        crowdedIn(nextRow, column, x, y) ||
        crowdedIn(nextRow, nextColumn, x, y)
      );
    },
  };
}

/** The points that lie at least `spacing` world units from all of `taken`. */
export function clearOf<Point extends WorldPoint>(
  taken: readonly WorldPoint[],
  points: readonly Point[],
  spacing: number,
): readonly Point[] {
  if (taken.length === 0) return points;
  const { add, crowds } = createGrid(spacing);
  taken.forEach(add);
  return points.filter((point) => !crowds(point));
}

/** The points with no earlier one within `spacing`. */
function leaders<Point extends WorldPoint>(ranked: readonly Point[], spacing: number): Point[] {
  const { add, crowds } = createGrid(spacing);
  return ranked.filter((point) => {
    const leads = !crowds(point);
    add(point);
    return leads;
  });
}

/** The first point in each square of half a spacing, which cheaply cuts a crowd of thousands to hundreds. */
function onePerSquare<Point extends WorldPoint>(ranked: readonly Point[], spacing: number): Point[] {
  const side = Math.ceil(2 / spacing);
  return uniqBy(ranked, ({ x, y }) => ((y * side) | 0) * side + (((x * side) | 0) % side));
}

/** Points at least `spacing` world units apart, favouring the earlier ones. */
export function thin<Point extends WorldPoint>(ranked: readonly Point[], spacing: number): Point[] {
  let open: readonly Point[] = onePerSquare(ranked, spacing);
  const rounds = [leaders(open, spacing)];
  while (rounds.length < ROUNDS) {
    open = clearOf(rounds.at(-1)!, open, spacing);
    rounds.push(leaders(open, spacing));
  }
  return rounds.flat();
}
