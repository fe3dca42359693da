import fc from 'fast-check';
import {numberToDial} from '../../src/live/phoneNumbers';

test.each([
  ['Ana (sister) +34 612 345 678', '+34612345678'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['Dad (555) 010-4477', '5550104477'],
  ['06.12.34.56.78', '0612345678'],
  ['030/1234567', '0301234567'],
  ['07700 900123 / 07700 900456', '07700900123'],
  ['07700 900123 or 07700 900456', '07700900123'],
  ['Dad 555-0100 / 555-0199', '5550100'],
  ['07700 900123/456', '07700900123'],
  ['555-0100 555-0199', undefined],
  ['ICE 1 07700 900123', '07700900123'],
  ['1) 07700 900123, 2) 07700 900456', '07700900123'],
  ['011 44 7700 900123', '011447700900123'],
  ['+49 30 1234567 - 89', '+4930123456789'],
  ['Room 12, ask at reception', undefined],
  ['', undefined],
])('contact "%s" dials %s', (contact, expectedNumber) => {
  expect(numberToDial(contact)).toBe(expectedNumber);
});

const NUMBERS = [
  ['+44 7700 900123', '+447700900123'],
  ['+ 44 7700 900123', '+447700900123'],
  ['(+44) (0)20 7946 0958', '+442079460958'],
  ['07700 900123', '07700900123'],
  ['(07700 900123)', '07700900123'],
  ['(020) 7946 0958', '02079460958'],
  ['1 555 010 4477', '15550104477'],
  ['+1 (555) 010\u20114477', '+15550104477'],
  ['+33 1 02 03 04 05', '+33102030405'],
  ['01.02.03.04.05', '0102030405'],
  ['0049 7531/123456', '00497531123456'],
  ['030 / 123 45 - 67', '0301234567'],
];
const PREFIXES = [
  '',
  'Ana ',
  'Ana (sister) ',
  'Tel:',
  'ICE 1: ',
  '2nd contact - ',
];
const SUFFIXES = [
  '',
  ' (24h)',
  ' 24/7',
  ' (9-17)',
  ' 9-5pm',
  ' 18:00-22:00',
  ' (2 kids)',
  ' ext. 12',
  'x12',
  ' / 07700 900456',
  ', 07700 900456',
];

test('text around a number does not change the dialled digits', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(...PREFIXES),
      fc.constantFrom(...NUMBERS),
      fc.constantFrom(...SUFFIXES),
      (prefix, [number, expectedNumber], suffix) => {
        expect(numberToDial(prefix + number + suffix)).toBe(expectedNumber);
      },
    ),
    {seed: 1, numRuns: 3000},
  ));

test('the grouping of a number does not change the dialled digits', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(
        ['0', '0'],
        ['+33 ', '+33'],
        ['+33 (0)', '+33'],
        ['0033 ', '0033'],
      ),
      fc.integer({min: 100_000_000, max: 9_999_999_999}),
      fc.constantFrom(' ', '-', '.', '/'),
      fc.subarray([0, 1, 2, 3, 4, 5, 6, 7]),
      ([prefix, dialledPrefix], number, separator, groupEnds) => {
        const groupedNumber = [...String(number)]
          .map((digit, index) =>
            groupEnds.includes(index) ? digit + separator : digit,
          )
          .join('');

        expect(numberToDial(`Ana ${prefix}${groupedNumber}`)).toBe(
          dialledPrefix + number,
        );
      },
    ),
    {seed: 1, numRuns: 3000},
  ));
