// A notice to air missions, from the source or pasted from a briefing.
export interface Notam {
  id: string;
  icao: string;
  number: string;
  validFrom: number;
  /** Null when permanent, or when no end is stated. */
  validTo: number | null;
  permanent: boolean;
  /** The end is an estimate: the notice holds until it is cancelled or replaced. */
  estimatedEnd: boolean;
  text: string;
  fetchedAt: number;
}
