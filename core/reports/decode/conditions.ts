// Gathers the groups that an observation and a forecast period have in common.
import type { Conditions, StatedElements } from '../types';
import type { Group } from './groups/types';
import { TEN_KM_IN_SM } from './groups/visibility';

/** The first wind and the first visibility stand. Any other kind of group is passed over. */
export function addGroup(conditions: Conditions, group: Group): void {
  switch (group.kind) {
    case 'wind':
      if (conditions.windKt !== null) return;
      conditions.windDirDeg = group.windDirDeg;
      conditions.windVariable = group.windVariable;
      conditions.windKt = group.windKt;
      conditions.gustKt = group.gustKt;
      return;
    case 'visibility':
      if (conditions.visibilitySm !== null) return;
      conditions.visibilitySm = group.visibilitySm;
      conditions.visibilityBound = group.visibilityBound;
      return;
    case 'layer':
      conditions.layers.push(group.layer);
      conditions.clearSky = null;
      return;
    case 'clearSky':
      if (conditions.layers.length === 0) conditions.clearSky ??= group.clearSky;
      return;
    case 'cavok':
      if (conditions.layers.length === 0) conditions.clearSky ??= 'CAVOK';
      if (conditions.visibilitySm !== null) return;
      conditions.visibilitySm = TEN_KM_IN_SM;
      conditions.visibilityBound = 'orMore';
      return;
    case 'weather':
      conditions.wx.push(group.code);
  }
}

export function elementsOf(conditions: Conditions): StatedElements {
  return {
    wind: conditions.windKt !== null,
    visibility: conditions.visibilitySm !== null,
    sky: conditions.layers.length > 0 || conditions.clearSky !== null,
    weather: conditions.wx.length > 0,
  };
}

export function saysAnything(conditions: Conditions): boolean {
  const { wind, visibility, sky, weather } = elementsOf(conditions);
  return wind || visibility || sky || weather;
}
