// Lays out Cloud View: the scale, a band for each layer of known height, and the ceiling line. Lengths are points.
import { compact, sortBy, uniq } from 'es-toolkit';
import { ceilingOf } from '../category/ceiling';
import { STANDARD_RULES } from '../category/rules';
import type { Verdict } from '../category/verdict';
import type { CloudLayer, Sky, Visibility } from '../reports/types';
import type { Settings } from '../settings/settings';
import { formatHeight } from '../units/quantities';
import { CLOUD_HEIGHT_PT, cloudExtents, cloudPath, type Extent, middleOfWidest } from './cloudShapes';
import { heightScale, type Level } from './heightScale';

type PlacedLayer = CloudLayer & { baseFtAgl: number };

export interface Band {
  layer: PlacedLayer;
  baseY: number;
  topY: number;
  /** The SVG outline of its clouds. */
  path: string;
  /** Where a CB or TCU stands. */
  towerX: number;
  /** "SCT 4,500 ft CB", under the base. */
  label: string;
  labelY: number;
}

export interface SkyScene extends Extent {
  width: number;
  height: number;
  axisX: number;
  groundY: number;
  ticks: { y: number; label: string }[];
  /** From the ground up. */
  bands: Band[];
  ceilingY: number | null;
}

const AXIS_X = 50;
const MARGIN = 8;
const HEADROOM = 40;
const TOWER_HEIGHT = 62;
const LABEL_HEIGHT = 17;
const LABEL_MARGIN = 4;
const GROUND_HEIGHT = 36;

const heightOf = ({ type }: CloudLayer): number => (type === 'none' ? CLOUD_HEIGHT_PT : TOWER_HEIGHT);

/** A blue sky would flatter a report that is old, has no sure ceiling, or tells of murk. */
export function isDull(report: Sky & Visibility, { stale, gap }: Verdict): boolean {
  const murky = (report.visibilitySm ?? Infinity) < STANDARD_RULES.IFR.minVisibilitySm;
  const obscured = report.layers.some(({ cover }) => cover === 'VV');
  return stale || gap !== null || !ceilingOf(report).known || murky || obscured;
}

export function skyScene(sky: Sky, width: number, unit: Settings['altUnit']): SkyScene {
  const layers = sortBy(
    sky.layers.filter((layer): layer is PlacedLayer => layer.baseFtAgl !== null),
    ['baseFtAgl'],
  );
  const layersAt = (ft: number): PlacedLayer[] => layers.filter(({ baseFtAgl }) => baseFtAgl === ft);
  const levels = uniq(layers.map(({ baseFtAgl }) => baseFtAgl)).map((ft): Level => ({
    ft,
    above: Math.max(...layersAt(ft).map(heightOf)),
    below: layersAt(ft).length * LABEL_HEIGHT + 2 * LABEL_MARGIN,
  }));
  const { riseOf, topRise, ticksFt } = heightScale(levels, unit);
  const groundY = Math.round(HEADROOM + topRise);
  const yOf = (ft: number): number => groundY - riseOf(ft);
  const extent = { left: AXIS_X + MARGIN, right: width - MARGIN };

  const bands = layers.map((layer, index): Band => {
    const { cover, baseFtAgl, type } = layer;
    const baseY = yOf(baseFtAgl);
    const clouds = cloudExtents(cover, extent, index % 2 === 1);
    return {
      layer,
      baseY,
      topY: baseY - heightOf(layer),
      path: clouds.map((cloud) => cloudPath(cloud, baseY)).join(''),
      towerX: middleOfWidest(clouds),
      label: compact([cover ?? 'Cloud', formatHeight(baseFtAgl, unit).text, type !== 'none' && type]).join(
        ' ',
      ),
      labelY: baseY + LABEL_MARGIN + (layersAt(baseFtAgl).indexOf(layer) + 0.5) * LABEL_HEIGHT,
    };
  });
  const ceilingFt = ceilingOf(sky).ft;
  return {
    ...extent,
    width,
    // A layer on the ground has its label in the grass.
    height: groundY + GROUND_HEIGHT + layersAt(0).length * LABEL_HEIGHT,
    axisX: AXIS_X,
    groundY,
    ticks: ticksFt.map((ft) => ({ y: yOf(ft), label: formatHeight(ft, unit).value })),
    bands,
    ceilingY: ceilingFt === Infinity ? null : yOf(ceilingFt),
  };
}
