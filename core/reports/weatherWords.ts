// Puts a present weather group, such as -SHRA, into plain English.
const PRECIPITATION: Record<string, string> = {
  DZ: 'drizzle',
  RA: 'rain',
  SN: 'snow',
  SG: 'snow grains',
  IC: 'ice crystals',
  PL: 'ice pellets',
  GR: 'hail',
  GS: 'small hail',
  UP: 'unidentified precipitation',
};

export const PHENOMENA: Record<string, string> = {
  ...PRECIPITATION,
  BR: 'mist',
  FG: 'fog',
  FU: 'smoke',
  VA: 'volcanic ash',
  DU: 'dust',
  SA: 'sand',
  HZ: 'haze',
  PY: 'spray',
  PO: 'dust whirls',
  SQ: 'squalls',
  FC: 'funnel cloud',
  SS: 'sandstorm',
  DS: 'dust storm',
};

/** Each goes before the phenomenon that follows it. */
export const QUALIFIERS: Record<string, string> = {
  MI: 'shallow',
  BC: 'patches of',
  PR: 'partial',
  DR: 'low drifting',
  BL: 'blowing',
  FZ: 'freezing',
};

const INTENSITIES: Record<string, string> = { '-': 'light ', '+': 'heavy ' };

/** The groups that do not mean the sum of their parts. */
const IDIOMS = new Map([
  ['+FC', 'tornado or waterspout'],
  ['+PO', 'well-developed dust whirls'],
  ['PRFG', 'fog over part of the airfield'],
]);

export function listed(words: string[]): string {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');
}

function phenomenaOf(codes: string[]): { falling: string[]; others: string[] } {
  const falling: string[] = [];
  const others: string[] = [];
  let qualifiers = '';
  for (const code of codes) {
    if (code in QUALIFIERS) qualifiers += `${QUALIFIERS[code]} `;
    if (!(code in PHENOMENA)) continue;
    (code in PRECIPITATION ? falling : others).push(qualifiers + PHENOMENA[code]);
    qualifiers = '';
  }
  return { falling, others };
}

function showersOf(falling: string[]): string {
  const areSingleWords = falling.every((words) => /^(rain|snow|hail)$/.test(words));
  return areSingleWords ? `${listed(falling)} showers`.trim() : `showers of ${listed(falling)}`;
}

/** The intensity belongs to the precipitation, so `+TSRA` is a thunderstorm with heavy rain. */
function phrase(codes: string[], intensity: string): string {
  const { falling, others } = phenomenaOf(codes);
  const weather = listed([...(codes.includes('SH') ? [showersOf(falling)] : falling), ...others]);
  if (!codes.includes('TS')) return weather && intensity + weather;
  return weather ? `thunderstorm with ${intensity}${weather}` : `${intensity}thunderstorm`;
}

/** Lower case. A group that names no weather comes back as written. */
export function describeWeather(group: string): string {
  const idiom = IDIOMS.get(group);
  if (idiom) return idiom;
  const intensity = INTENSITIES[group.charAt(0)] ?? '';
  // In VCTSRA, which automatic stations send, the storm is nearby but the rain is on the field.
  const codes: string[] = group.replace(/VCTS(.+)/, '$1VCTS').match(/[A-Z]{2}/g) ?? [];
  const vicinity = codes.includes('VC') ? codes.indexOf('VC') : codes.length;
  const here = phrase(codes.slice(0, vicinity), intensity);
  const nearby = phrase(codes.slice(vicinity), here ? '' : intensity);
  return [here, nearby && `${nearby} nearby`].filter(Boolean).join(', ') || group;
}
