import {foldText} from '../../core/foldText';

const NUMBER = '(no|nr|num|number|numero|nummer)';
const PHONE = `((mobile|cell|handy)(phone)?|(tele)?phone|tel|telefono?|portable|mobil|movil)${NUMBER}?`;
const EMERGENCY =
  '(emergency|emerg|ice|incaseofemergency|nextofkin|nok|notfall)';
const CONTACT = '(contact|kontakt)?(person)?1?';
const URGENCE = '(d|encasd|de)?(urgence|emergencia)';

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
  contactName: [
    `${EMERGENCY}${CONTACT}(full)?name|nom(du)?contact${URGENCE}`,
    `${EMERGENCY}${CONTACT}(details|info|name(and)?(${PHONE}|${NUMBER}))?|contacto?${URGENCE}`,
  ],
  contactFirstName: [`${EMERGENCY}${CONTACT}(first|fore)name`],
  contactLastName: [`${EMERGENCY}${CONTACT}(last|sur)name`],
  contactPhone: [
    `${EMERGENCY}${CONTACT}(${PHONE}|${NUMBER})|(${PHONE}|${NUMBER})((du|de)?contacto?)?${URGENCE}`,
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

export type Field = keyof typeof HEADERS;

const WHOSE = '((participant|runner|athlete|rider|competitor|attendee)s?)?';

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

/** The ways to read a header: whole, and without a section such as "Participant - ". */
const readingsOf = (header: string): string[] => {
  const parts = header
    .replace(/#/g, 'no')
    .split(/ [-–] |: /)
    .map(part => foldText(part).replace(/[^a-z0-9()]/g, ''));
  const whole = parts.join('');
  const last = parts[parts.length - 1].replace(/\(.*\)/, '');
  // "Emergency details - Name" is not the runner's name, nor is "Team - Name".
  if (/emergency|nextofkin|notfall/.test(whole)) {
    return [
      whole.replace(/[()]/g, ''),
      `emergency${last.replace(/^emergency/, '')}`,
    ];
  }
  const isAboutRunner =
    /^(participant|runner|athlete|attendee|personal|entry|registration|race)/.test(
      whole,
    );
  return [whole.replace(/\(.*\)/, ''), ...(isAboutRunner ? [last] : [])];
};

/** The columns that Sweepline knows. The rest, such as birth dates and medical notes, are never stored. */
export const recogniseColumns = (headers: string[]): Column[] =>
  headers.flatMap((header, index) => {
    const readings =
      header && header.length <= MAX_HEADER_CHARACTERS
        ? readingsOf(header)
        : [];
    const match = PATTERNS.find(({pattern}) =>
      readings.some(reading => pattern.test(reading)),
    );
    return match ? [{index, header, field: match.field, rank: match.rank}] : [];
  });
