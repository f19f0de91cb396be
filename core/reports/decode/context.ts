// What the decoders need to know that a report's text does not say.
export interface ReportContext {
  /** Stands in when the text names no station. */
  icao: string;
  /** The time that a day of the month is resolved against. It stands in when the text gives no time. */
  referenceTime: number;
  fetchedAt: number;
}
