import {rosterOf} from '../../src/live/roster';
import {personMeant, searchPeople} from '../../src/live/search';

const buildRoster = entries =>
  rosterOf(
    entries.map(([bib, name], index) => [String(index), bib, name, '1']),
  );

const roster = buildRoster([
  ['120', 'Seán O’Brien'],
  ['020', 'Zoë Müller'],
  ['201', 'Anne-Marie Strauß'],
  ['9', 'Łukasz Nowak'],
  ['F7', 'Anne Berg'],
]);

const searchBibs = query => searchPeople(roster, query).map(({bib}) => bib);

test('a blank query lists everyone in numeric bib order', () => {
  expect(searchBibs(' ')).toEqual(['9', '020', 'F7', '120', '201']);
});

test('the exact bib ranks first, then prefix matches, then substring matches', () => {
  expect(searchBibs('20')).toEqual(['020', '201', '120']);
});

test.each([
  ['Muller', 'Zoë Müller'],
  ['MÜLLER zoe', 'Zoë Müller'],
  ['obrien', 'Seán O’Brien'],
  ["O'Brien", 'Seán O’Brien'],
  ['anne marie', 'Anne-Marie Strauß'],
  ['strauss', 'Anne-Marie Strauß'],
  ['lukasz', 'Łukasz Nowak'],
])(
  'query "%s" returns "%s" with its original spelling',
  (query, expectedName) => {
    expect(searchPeople(roster, query).map(({name}) => name)).toEqual([
      expectedName,
    ]);
  },
);

test('an unknown name matches nobody', () => {
  expect(searchBibs('Okafor')).toEqual([]);
});

describe('the participant that Enter opens', () => {
  test.each([
    ['20', '020'],
    ['020', '020'],
    [' #20 ', '020'],
    ['f7', 'F7'],
    ['muller', '020'],
  ])('query "%s" opens bib %s', (query, expectedBib) => {
    expect(personMeant(roster, query).bib).toBe(expectedBib);
  });

  test.each([
    ['a bib prefix', '12'],
    ['an ambiguous name', 'anne'],
    ['an empty query', ''],
  ])('%s opens nobody', (_title, query) => {
    expect(personMeant(roster, query)).toBeUndefined();
  });

  test.each(['20', '020'])(
    'with bibs 20 and 020, query "%s" opens the literal match',
    bib => {
      const similarBibs = buildRoster([
        ['020', 'Ana'],
        ['20', 'Bo'],
      ]);
      expect(personMeant(similarBibs, bib).bib).toBe(bib);
    },
  );
});
