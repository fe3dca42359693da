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

/**
 * Finds people by bib or name, whatever the case, accents, word order and
 * leading zeros. The very bib comes first, then bibs that begin with it.
 */
export const searchPeople = <Person extends Searchable>(
  people: readonly Person[],
  query: string,
): readonly Person[] => {
  const typed = query.trim();
  const bibKey = bibKeyOf(typed);
  if (bibKey === '') {
    return people;
  }
  const words = nameKeyOf(typed).split(/\s+/);
  const asTyped: Person[] = [];
  const sameBib: Person[] = [];
  const bibBegins: Person[] = [];
  const others: Person[] = [];
  for (const person of people) {
    if (person.bibKey === bibKey) {
      (person.bib === typed ? asTyped : sameBib).push(person);
    } else if (
      person.bibKey.startsWith(bibKey) ||
      person.bib.startsWith(typed)
    ) {
      bibBegins.push(person);
    } else if (
      person.bibKey.includes(bibKey) ||
      words.every(word => person.nameKey.includes(word))
    ) {
      others.push(person);
    }
  }
  return asTyped.concat(sameBib, bibBegins, others);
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
