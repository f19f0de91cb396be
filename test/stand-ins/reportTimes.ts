// The time groups of made-up reports.
const digitsOf = (time: number) => new Date(time).toISOString().replace(/\D/g, '');

/** "221150Z" */
export const timeGroup = (time: number) => `${digitsOf(time).slice(6, 12)}Z`;

/** "2212/2318" */
export const periodGroup = (from: number, to: number) =>
  `${digitsOf(from).slice(6, 10)}/${digitsOf(to).slice(6, 10)}`;
