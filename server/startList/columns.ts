import {foldText} from '../../core/foldText';

const NUMBER = '(no|nr|num|number|numero|nummer)';
const PHONE = `((mobile|cell|handy)(phone)?|(tele)?phone|tel|telefono?|portable|mobil|movil)${NUMBER}?`;

/**
 * Whole headers, folded to letters and digits, the surest first. Matching a
 * part would take `team_name` for a name and `Name on your bib` for a bib.
 */
const HEADERS = {
  bib: [
    `(race)?bib${NUMBER}?|(n|${NUMBER}(de)?)?(dossard|dorsal)|pettorale`,
    `(race|start|st)${NUMBER}`,
    `(participant|runner|athlete|rider|competitor)${NUMBER}`,
    NUMBER,
  ],
  fullName: [
    'fullname|nomcomplet|nombrecompleto|nom(et)?prenom|prenom(et)?nom',
  ],
  name: [
    'name|nom|nombre|nome|naam',
    'participant|runner|athlete|rider|competitor',
  ],
  firstName: ['(first|fore|given)names?|first|prenom|vorname|voornaam'],
  lastName: [
    '(last|sur|family)name|last|nomdefamille|nachname|familienname|apellidos?|cognome|achternaam',
  ],
  email: ['(adresse)?e?mail(address|adresse)?|courriel|correo(electronico)?'],
  phone: [
    `(mobile|cell|handy|portable|mobil|movil)(phone)?${NUMBER}?`,
    `(contact)?${PHONE}|contact${NUMBER}`,
  ],
  course: [
    '(course|distance|race|route|contest|parcours|epreuve|strecke|wettbewerb)(name)?|racedistance',
    'event(name)?|ticket(type|name)?',
  ],
};

export type Field =
  | keyof typeof HEADERS
  | `contact${'Name' | 'FirstName' | 'LastName' | 'Phone'}`;

const WHOSE =
  '((participant|runner|athlete|rider|competitor|attendee)s?|your)?';

const PATTERNS = Object.entries(HEADERS).flatMap(([field, spellings]) =>
  spellings.map((spelling, rank) => ({
    field: field as Field,
    rank,
    pattern: new RegExp(`^${WHOSE}(${spelling})$`),
  })),
);

const MAX_HEADER_CHARACTERS = 120;

export type Column = {
  index: number;
  header: string;
  field: Field;
  rank: number;
};

type Meaning = Pick<Column, 'field' | 'rank'>;

const EMERGENCY = /emerg|urgence|notfall|next ?of ?kin|\b(ice|nok)\b/;
const NOT_THE_CONTACT =
  /relation|\blien\b|beziehung|mail|add?ress|medic|notes?\b|country|city|post ?code|zip|consent/;
const CONTACT_PHONE = new RegExp(
  `phone|telefon|number|nummer|\\b(${PHONE}|${NUMBER})\\b`,
);

/** Entry forms ask for the emergency contact in free words, so here a part decides. */
const contactMeaning = (words: string): Meaning | undefined => {
  if (NOT_THE_CONTACT.test(words)) {
    return undefined;
  }
  const rank = /2|second|altern|other|home|work/.test(words) ? 1 : 0;
  if (
    /(first|fore|given) ?name|prenom|vorname/.test(words) &&
    !/last|\bnom\b/.test(words)
  ) {
    return {field: 'contactFirstName', rank};
  }
  if (/(last|sur|family) ?name|nachname/.test(words)) {
    return {field: 'contactLastName', rank};
  }
  const isPhone = CONTACT_PHONE.test(words) && !/name|\bnom/.test(words);
  return {field: isPhone ? 'contactPhone' : 'contactName', rank};
};

/** A section such as "Participant - " may go. "Team - Name" is no name of a runner. */
const RUNNER_SECTION =
  /^(participant|runner|athlete|attendee|personal|entry|registration)\b.*?( [-–]|:) /;

const meaningOf = (header: string): Meaning | undefined => {
  const folded = foldText(header).replaceAll('#', ' no');
  const words = folded.replace(/[^a-z0-9]+/g, ' ');
  if (EMERGENCY.test(words)) {
    return contactMeaning(words);
  }
  const whole = folded
    .replace(RUNNER_SECTION, '')
    .replace(/\(.*\)|[^a-z0-9]/g, '');
  return PATTERNS.find(({pattern}) => pattern.test(whole));
};

/** The columns that Sweepline knows. The rest, such as birth dates and medical notes, are never stored. */
export const recogniseColumns = (headers: string[]): Column[] =>
  headers.flatMap((header, index) => {
    const meaning =
      header && header.length <= MAX_HEADER_CHARACTERS && meaningOf(header);
    return meaning
      ? [{index, header, field: meaning.field, rank: meaning.rank}]
      : [];
  });
