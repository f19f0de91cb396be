// A code from a link, which may hold anything, cut to what a heading can show.
const MAX_SHOWN_CHARACTERS = 12;

export const shownCode = (code: string): string => code.slice(0, MAX_SHOWN_CHARACTERS).toUpperCase();
