import {stringify} from 'csv-stringify/sync';

// The two lengths share no factor, so no full name comes twice.
const FIRST_NAMES =
  `Amara Tom Zoë Idris Hannah Mateo Priya Callum Ingrid Seán Mei
  Oliver Farah Jonas Niamh Kofi Lucía Ewan Yuki Rhys Marta Dev Freya`.split(
    /\s+/,
  );
const LAST_NAMES = `Sutcliffe Okafor Müller Greenwood Nair Lindqvist Barraclough
  Núñez Haworth Chen Kowalski Midgley Rahman Dubois Pickles Tanaka Ackroyd Rossi
  Mensah Fielden Novak Crabtree Silva Hussain Uttley Brennan Varga Holt Costa`.split(
  /\s+/,
);

/** From 07700 900000 to 900999, which the UK keeps for fiction. */
export const fictionalPhone = (serial: number): string =>
  `+44 7700 ${900_000 + serial}`;

const bibOf = (index: number): string => String(101 + index);

/** Invented people, as a registration site would export them. */
export const startListCsv = (count: number): Buffer => {
  const rows = Array.from({length: count}, (_, index) => {
    const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
    const relative = FIRST_NAMES[(index + 7) % FIRST_NAMES.length];
    const lastName = LAST_NAMES[index % LAST_NAMES.length];
    return {
      Bib: bibOf(index),
      Name: `${firstName} ${lastName}`,
      Email: `runner${bibOf(index)}@example.org`,
      Mobile: fictionalPhone(100 + index),
      'Emergency contact': `${relative} ${lastName}`,
      'Emergency phone': fictionalPhone(500 + index),
    };
  });
  return Buffer.from(stringify(rows, {header: true}));
};
