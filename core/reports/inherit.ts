// Fills in a forecast period with the elements that it leaves to the prevailing conditions.
import { rate } from '../category/rate';
import { STANDARD_RULES } from '../category/rules';
import type { Conditions, TafPeriod } from './types';

/** A BECMG that is only probable, or is dated before its TAF, may come about but can never be counted on. */
export function isUnsure({ change, probability, to }: TafPeriod, validFrom: number): boolean {
  return change === 'BECMG' && (probability !== null || to <= validFrom);
}

export function inherit(period: TafPeriod, prevailing: Conditions): TafPeriod {
  const { stated } = period;
  const wind = stated.wind ? period : prevailing;
  const visibility = stated.visibility ? period : prevailing;
  const sky = stated.sky ? period : prevailing;
  // CAVOK also vouches for visibility and weather. Once either changes, only its word on cloud still holds.
  const endsCavok = !stated.sky && sky.clearSky === 'CAVOK' && (stated.visibility || stated.weather);
  const filled: TafPeriod = {
    change: period.change,
    from: period.from,
    to: period.to,
    probability: period.probability,
    stated,
    windDirDeg: wind.windDirDeg,
    windVariable: wind.windVariable,
    windKt: wind.windKt,
    gustKt: wind.gustKt,
    visibilitySm: visibility.visibilitySm,
    visibilityBound: visibility.visibilityBound,
    layers: sky.layers,
    clearSky: endsCavok ? 'NSC' : sky.clearSky,
    wx: stated.weather ? period.wx : prevailing.wx,
    category: 'UNKNOWN',
  };
  filled.category = rate(filled, STANDARD_RULES).category;
  return filled;
}
