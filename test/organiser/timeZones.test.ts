import {
  formatTimeZone,
  searchTimeZones,
} from '../../src/components/organiser/timeZones';

test.each([
  ['new york', 'America/New York'],
  [' São Paulo ', 'America/Sao Paulo'],
  ['America/Los_Angeles', 'America/Los Angeles'],
  ['kathmandu', 'Asia/Kathmandu'],
  ['kolkata', 'Asia/Kolkata'],
  ['kyiv', 'Europe/Kyiv'],
  ['ho chi minh', 'Asia/Ho Chi Minh'],
])('the query "%s" matches %s', (query, expectedName) => {
  const matches = searchTimeZones(Intl.supportedValuesOf('timeZone'), query);

  expect(matches.map(formatTimeZone)).toEqual([expectedName]);
});
