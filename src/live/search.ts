/** What a search compares, worked out once for each person. */
export type Searchable = {bib: string; bibKey: string; nameKey: string};

/** Letters that Unicode does not split into a plain letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
};

const folded = (text: string): string => {
  const lower = text.toLowerCase();
  return /^[a-z0-9 ]*$/.test(lower)
    ? lower
    : lower
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]|['’.,#-]/g, '')
        .replace(/[ßæœøđðłıþς]/g, letter => PLAIN_LETTERS[letter]);
};

const bibKeyOf = (bib: string): string =>
  /^[1-9]\d*$/.test(bib)
    ? bib
    : folded(bib)
        .replace(/\s/g, '')
        .replace(/(^|\D)0+(?=\d)/g, '$1');

export const searchable = (bib: string, name: string): Searchable => ({
  bib,
  bibKey: bibKeyOf(bib),
  nameKey: folded(name),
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
  const words = folded(typed).split(/\s+/);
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
