import {eventTime} from '../../core/api/common';
import {changedFields} from '../../src/components/organiser/changedFields';
import {clockTimeOf} from '../../src/components/organiser/wallClock';

const isAccepted = (typed: string) =>
  eventTime.safeParse(`2027-10-30T${clockTimeOf(typed)}`).success;

test.each([
  ['7', '07:00'],
  ['22', '22:00'],
  ['730', '07:30'],
  ['130', '01:30'],
  ['0000', '00:00'],
  ['7.30', '07:30'],
  ['7h30', '07:30'],
  [' 23:59 ', '23:59'],
])('a time typed as "%s" is %s', (typed, time) => {
  expect(clockTimeOf(typed)).toBe(time);
  expect(isAccepted(typed)).toBe(true);
});

test.each(['', '7:3', '7:30 pm', '2400', '12:60', '12345'])(
  'a time typed as "%s" is refused, not guessed at',
  typed => {
    expect(isAccepted(typed)).toBe(false);
  },
);

test('an edit sends what changed, emptied fields included', () => {
  const before = {name: 'Col', phone: '112', cutoffAt: '2027-10-30T22:00'};
  const after = {name: 'Col', phone: '', cutoffAt: null};
  expect(changedFields<object>(before, after)).toEqual({
    phone: '',
    cutoffAt: null,
  });
});
