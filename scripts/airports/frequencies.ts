// Turns an airport's frequency rows, whose kinds are spelt in hundreds of ways, into a pilot's list.
import { sortBy, uniqBy } from 'es-toolkit';
import { type Frequency, FREQUENCY_KIND_NAMES, type FrequencyKind } from '../../core/airports/types';
import type { SourceRow } from './source';

// Values outside the air bands are kilohertz or slips, and rescaling them would be a guess.
const LOWEST_MHZ = 108;
const BEYOND_MHZ = 400;

/** The first kind with a matching word wins. */
const SPELLINGS: [FrequencyKind, string][] = [
  ['NAV', 'ILS|VOR|VORTAC|DME|NDB|LOC|VOT'],
  ['ATIS', 'D?ATIS'],
  ['AWOS', 'AWOS|ASOS|AWIS|AWIB|AWSS|LWIS|WXAS'],
  ['TWR', 'TWR|TOWER|TORRE|TOUR|TURM'],
  ['RADIO', 'A G|AIR GROUND'],
  ['GND', 'GND|GROUND|GRND?|GRD|GNDC|GMC|SMC|GCCD'],
  ['DEL', 'CLD|DEL|DELIVERY|CLNC|CLEARANCE|CLR|DLV'],
  ['APRON', 'APRON|APN|RMP|RAMP|GTE'],
  ['AFIS', 'AFIS|AAS'],
  [
    'CTAF',
    'CTAF|ATF|MF|MBZ|TIBA|TFC|TRFC|TRAFFIC|MULT|MULTICOM|SAFETY ?COMM?|A A|AIR TO AIR|AUTO ?INFO(RMATION)?',
  ],
  ['UNICOM', 'UNIC|UNICOM'],
  ['APP/DEP', 'A D|(APP|ARR) DEP'],
  ['APP', 'APP|APPR|APPROACH|APCH|ARR|ARRIVALS?|DIR|DIRECTOR|TCA|TMA|TML|TERMINAL'],
  ['DEP', 'DEP|DEPT|DEPARTURES?'],
  ['RADAR', 'RDR|RADAR|GCA|PAR|LARS'],
  ['CTR', 'CNTR|CTR|CEN|CENTRE|CENTER|ACC|ARTCC?|CONTROL|CTRL'],
  ['INFO', 'INFO?|INFORMATION|FIS|FIC|FIA|R?FSS|RCO'],
  ['OPS', 'OPS|OPERATIONS|POST|PTD'],
  ['RADIO', 'RDO|RADIO'],
];
const PATTERNS = SPELLINGS.map(([kind, words]) => ({ kind, pattern: new RegExp(`\\b(${words})\\b`) }));

const KINDS = Object.keys(FREQUENCY_KIND_NAMES);

function kindIn(text: string): FrequencyKind | undefined {
  const words = text.toUpperCase().replace(/[^A-Z]+/g, ' ');
  return PATTERNS.find(({ pattern }) => pattern.test(words))?.kind;
}

function toFrequency(row: SourceRow<'airport-frequencies.csv'>): Frequency {
  const [type = '', description = ''] = [row.type, row.description].map((text) =>
    text.replace(/^MISC$/i, ''),
  );
  const kind = kindIn(type || description) ?? 'OTHER';
  // A kind that is not known keeps the source's word for it.
  const label =
    kind === 'OTHER' && !description.includes(type) ? `${type} ${description}`.trim() : description;
  return { kind, label: label || type || FREQUENCY_KIND_NAMES[kind], mhz: Number(row.frequency_mhz) };
}

export function toFrequencies(rows: readonly SourceRow<'airport-frequencies.csv'>[]): Frequency[] {
  const frequencies = rows.map(toFrequency).filter(({ mhz }) => mhz >= LOWEST_MHZ && mhz < BEYOND_MHZ);
  // Of repeats, the one with the fullest label stays.
  const ordered = sortBy(frequencies, [
    ({ kind }) => KINDS.indexOf(kind),
    'mhz',
    ({ label }) => -label.length,
    'label',
  ]);
  return uniqBy(ordered, ({ kind, mhz }) => `${kind} ${mhz}`);
}
