/** No telephone number is longer, with "00" for its plus. */
const MOST_DIGITS = 17;
const FEWEST_DIGITS = 6;

const digitsOf = (text: string): string =>
  // "+44 (0)20" shows a zero that is dialled only without the country code.
  text.replace(/^((?:\+|00)\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');

/** The first number in a contact as people write one, such as "Ana (sister) +34 612 345 678". */
export const numberToDial = (contact: string): string | undefined =>
  contact
    .match(/\+?\d[\d\s()./–-]*\d/g)
    // A slash may stand inside one number or between two.
    ?.flatMap(run =>
      digitsOf(run).length > MOST_DIGITS - 2 ? run.split(/\/|\s[–-]\s/) : run,
    )
    .map(digitsOf)
    .find(({length}) => length >= FEWEST_DIGITS && length <= MOST_DIGITS);
