import {numberToDial} from '../../src/live/phoneNumbers';

test.each([
  ['Ana (sister) +34 612 345 678', '+34612345678'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['Dad (555) 010-4477', '5550104477'],
  ['06.12.34.56.78', '0612345678'],
  ['030/1234567', '0301234567'],
  ['07700 900123 / 07700 900456', '07700900123'],
  ['07700 900123 or 07700 900456', '07700900123'],
  ['Room 12, ask at reception', undefined],
  ['', undefined],
])('contact "%s" dials %s', (contact, expectedNumber) => {
  expect(numberToDial(contact)).toBe(expectedNumber);
});
