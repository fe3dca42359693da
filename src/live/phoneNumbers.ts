const MIN_LENGTH = 6;
const MAX_USUAL_LENGTH = 13;
const MAX_LENGTH = 17;
const MIN_COMPLETE_LENGTH = {national: 7, international: 9};
const INTERNATIONAL_PREFIX = /^(\+|00)/;

/** Digits that people write beside a number, and that are not part of it. */
const ANNOTATIONS = [
  // "24h", "2nd", "9-5pm"
  /\b(\d{1,2}-)?\d{1,2}(h|hrs?|am|pm|st|nd|rd|th)\b/gi,
  // "18:00"
  /\b\d{1,2}:\d\d\b(?![\s.-]*\d\d[\s.-]*\d)/g,
  /\b24\/7\b/g,
  // "(9-17)" or "(2 kids)" after the number. An area code's parentheses are followed by digits.
  /\((?![\d\s+]+\)[\s./-]*\d)/g,
  // The list index in "ICE 1 07700 900123".
  /(^|[a-z#])\s*[1-3][\s.)-]+(?=\(?0\d)/gi,
];

const extractDigits = (text: string): string =>
  // "+44 (0)20" shows a zero that is dialled only without the country code.
  text.replace(/^((?:\+|00)[\s\d)]+)\(0\)/, '$1').replace(/[^\d+]/g, '');

/** A number that starts with "+" or 0 may include an exit code, such as 00 or 011. */
const getMaxLength = (number: string): number =>
  /^[+0]/.test(number) ? MAX_LENGTH : MAX_USUAL_LENGTH;

const hasValidLength = (number: string): boolean =>
  number.length >= MIN_LENGTH && number.length <= getMaxLength(number);

const removePrefix = (number: string): string =>
  number.replace(INTERNATIONAL_PREFIX, '');

/** Whether `number` is too long to be only a country code and an area code. */
const isComplete = (number: string): boolean =>
  INTERNATIONAL_PREFIX.test(number)
    ? removePrefix(number).length >= MIN_COMPLETE_LENGTH.international
    : number.length >= MIN_COMPLETE_LENGTH.national;

/** A slash or a spaced dash may be inside one number or between two. */
const extractFirstNumber = (text: string): string => {
  let number = '';
  for (const part of text.split(/(?=\/|\s-\s)/)) {
    const digits = extractDigits(part);
    // As in "07700 900123/456".
    const isAlternativeEnding =
      part.startsWith('/') &&
      removePrefix(number + digits).length > MAX_USUAL_LENGTH;
    if (isComplete(number) && (isComplete(digits) || isAlternativeEnding)) {
      break;
    }
    number += digits;
  }
  return number;
};

/** The first number in a contact as people write one, such as "Ana (sister) +34 612 345 678". */
export const numberToDial = (contact: string): string | undefined => {
  let text = contact.replace(/[\u2010-\u2015]/g, '-');
  for (const annotation of ANNOTATIONS) {
    text = text.replace(annotation, ',');
  }
  return text
    .match(/(\+\s*)?\d[\d\s()./-]*\d/g)
    ?.map(extractFirstNumber)
    .find(hasValidLength);
};
