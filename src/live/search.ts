import {foldBib, foldText} from '../../core/foldText';

/** What a search compares, worked out once for each person. */
export type Searchable = {bib: string; bibKey: string; nameKey: string};

/** Nobody hears the apostrophe or the hyphen of a name over a radio. */
const nameKeyOf = (name: string): string =>
  foldText(name).replace(/['.,-]/g, '');

const bibKeyOf = (bib: string): string => foldBib(bib.replace(/^#/, ''));

export const searchable = (bib: string, name: string): Searchable => ({
  bib,
  bibKey: bibKeyOf(bib),
  nameKey: nameKeyOf(name),
});

const includesAll = (text: string, terms: string[]): boolean =>
  terms.every(term => text.includes(term));

/**
 * Matches `query` against bibs and names, ignoring case, accents, word order and leading
 * zeros. Results are ordered: literal bib, equivalent bib, bib prefix, then the rest.
 */
export const searchPeople = <Person extends Searchable>(
  people: readonly Person[],
  query: string,
): readonly Person[] => {
  const trimmedQuery = query.trim();
  const bibKey = bibKeyOf(trimmedQuery);
  if (bibKey === '') {
    return people;
  }
  const hasLeadingZero = trimmedQuery.startsWith('0');
  const nameTerms = nameKeyOf(trimmedQuery).split(/\s+/);
  const literalMatches: Person[] = [];
  const equivalentMatches: Person[] = [];
  const prefixMatches: Person[] = [];
  const otherMatches: Person[] = [];
  for (const person of people) {
    const matchIndex = person.bibKey.indexOf(bibKey);
    if (matchIndex === 0 && person.bibKey.length === bibKey.length) {
      (person.bib === trimmedQuery ? literalMatches : equivalentMatches).push(
        person,
      );
    } else if (
      matchIndex === 0 ||
      (hasLeadingZero && person.bib.startsWith(trimmedQuery))
    ) {
      prefixMatches.push(person);
    } else if (matchIndex > 0 || includesAll(person.nameKey, nameTerms)) {
      otherMatches.push(person);
    }
  }
  return literalMatches.concat(equivalentMatches, prefixMatches, otherMatches);
};

/** The one person that a search can only mean: its very bib, or its only match. */
export const personMeant = <Person extends Searchable>(
  people: readonly Person[],
  query: string,
): Person | undefined => {
  const found = searchPeople(people, query);
  const bibKey = bibKeyOf(query.trim());
  // Bib 12 must never open bib 120.
  const onlyName = found.length === 1 && /^\D+$/.test(bibKey);
  return onlyName || found[0]?.bibKey === bibKey ? found[0] : undefined;
};

/** Puts bib 9 before bib 10. */
export const byBib = (a: Searchable, b: Searchable): number =>
  a.bibKey.length - b.bibKey.length ||
  Number(a.bibKey > b.bibKey) - Number(a.bibKey < b.bibKey);
