// What a code is to its airport, as the `code` table stores it. The lower the number, the stronger the claim.
export const CODE_KIND = {
  key: 0,
  iata: 1,
  /** Another four-character code that the airport may report under. */
  station: 2,
  local: 3,
  /** A former code or a city's code, such as LON, found among the airport's keywords. */
  keyword: 4,
  /** The initials of a large airport's country, such as UK, which would else be lost among Ukraine's codes. */
  country: 5,
} as const;
