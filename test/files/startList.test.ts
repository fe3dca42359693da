import {stringify} from 'csv-stringify/sync';
import fc from 'fast-check';
import {ApiError} from '../../server/http/errors';
import {readStartList} from '../../server/startList/readStartList';
import {damaged} from './damaged';

const oneCourse = [{id: 1, name: 'Main course'}];
const twoCourses = [
  {id: 1, name: 'Marathon'},
  {id: 2, name: '10 km'},
];
const read = (file, courses = oneCourse) =>
  readStartList(Buffer.from(file), courses);

const entry = {
  bib: '042',
  name: 'Åsa Lindé',
  emergencyContact: 'Per Lindé +44 7700 900301',
};
const joined = '042,Åsa Lindé,Per Lindé +44 7700 900301';
const split = '042,Åsa,Lindé,Per Lindé,+44 7700 900301';

test.each([
  `Bib,Name,Emergency contact\n${joined}`,
  `Bib #,Full Name,Emergency Contact (name & phone)\n${joined}`,
  `Race No.,Runner's name,ICE\n${joined}`,
  `#,bib_number,Athlete,Next of kin\n1,${joined}`,
  `RaceNumber,Forename,Surname,emergency_name,emergency_phone\n${split}`,
  `Dossard,Prénom,Nom,Contact d'urgence,Téléphone d'urgence\n${split}`,
  `StartNr,Vorname,Name,Notfallkontakt,Notfallnummer\n${split}`,
  `Bib,Firstname,Lastname,Emergency contact,Phone\n${split}`,
  `Participant - Participant No,Participant - First Name,Participant - Last Name,Emergency Details - Name,Emergency Details - Emergency Contact Telephone\n${split}`,
  `Bib,First Name,Last Name,Emergency contact (name),Emergency contact (phone)\n${split}`,
  `Bib,Your first name,Your last name,Who do we call in an emergency?,Emergency contact's phone number,Emergency contact relationship\n${split},Father`,
  `team_name,Team - Name,Name to print on your bib,Bib,Name,Emergency contact\nA,B,C,${joined}`,
  'Bib,Name,Emergency contact\n="042", "Åsa  Lindé" ,"Per Lindé\n+44 7700 900301",,',
  `Bib,Name,Emergency contact\n${joined.normalize('NFD')}\nBib,Name,Emergency contact`,
])('reads %j', async file => {
  expect(await read(file)).toMatchObject({
    entries: [{...entry, phone: ''}],
    problems: [],
  });
});

test('the way a file was saved never changes its people', async () => {
  const word = fc.stringMatching(/^[A-Zé][a-zü,;"'|-]{1,8}$/);
  const people = fc.array(
    fc.tuple(fc.stringMatching(/^[0A]?\d{1,3}$/), word, word),
    {minLength: 1, maxLength: 5},
  );
  const form = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    quoted: fc.boolean(),
    bom: fc.boolean(),
  });
  const titles = fc.subarray([
    ['sep=;'],
    ['Hill race, 2027; final', '', ''],
    ['Name', 'Hill race'],
    [''],
  ]);
  await fc.assert(
    fc.asyncProperty(people, form, titles, async (rows, options, above) => {
      const file = stringify(
        [
          ...above,
          ['BIB', 'name', 'Emergency Contact'],
          ['', '', ''],
          ...rows,
          [''],
        ],
        options,
      );
      const {entries} = await read(file);
      expect(
        entries.map(({bib, name, emergencyContact}) => [
          bib,
          name,
          emergencyContact,
        ]),
      ).toEqual(rows);
      expect(entries[0].row).toBe(above.length + 3);
    }),
    {seed: 11, numRuns: 200},
  );
});

test('an empty cell between tabs keeps the columns in place', async () => {
  const {entries} = await read('Bib\tEmail\tName\n7\t\tMia Holt');
  expect(entries).toMatchObject([{bib: '7', email: '', name: 'Mia Holt'}]);
});

test("the runner's own number is kept apart, and private columns are ignored", async () => {
  const list = await read(
    `Bib,Name,Emergency contact,Mobile,Email Address,DOB,Medical notes\n${joined},07700 900302,ASA@example.org,1990-01-01,Asthma`,
  );
  expect(list.entries).toEqual([
    {...entry, phone: '07700 900302', email: 'asa@example.org', row: 2},
  ]);
  expect(list.ignoredColumns).toEqual(['DOB', 'Medical notes']);
});

test('the column that names courses decides the course', async () => {
  const file =
    'Bib,Name,Race,Ticket Type\n1,Ann,City Run,10K\n2,Bo,City Run,MARATHON\n3,Cy,City Run,Relay';
  const list = await read(file, twoCourses);
  expect(list.entries.map(({courseId}) => courseId)).toEqual(['2', '1']);
  expect(list.problems).toEqual([
    {
      row: 4,
      message:
        '"Relay" is not a course of this event. Use one of: Marathon, 10 km.',
    },
  ]);
  expect((await read(file)).problems).toEqual([]);
});

test('each bad row is named', async () => {
  const {problems} = await read(
    [
      'Bib,Name,Email,Emergency phone',
      ',Ann,,',
      '2,,,',
      '',
      '3,Cy,cy@,',
      '4,Dee,,4.47701E+11',
      '5,Ek, Eva,,07700 900303',
      '6,"Fay,,\n7,Gus",,',
    ].join('\n'),
  );
  expect(problems.map(({row, message}) => `${row} ${message}`)).toEqual(
    [
      /^2 Bib/,
      /^3 Name/,
      /^5 E-mail/,
      /^6 .*4\.47701E\+11/,
      /^7 .*more cells/,
      /^8 .*quotation mark/,
    ].map(expect.stringMatching),
  );
});

test.each([
  ['no bib column', 'Name,Club\nAnn,Harriers'],
  ['no name column', 'Bib,team_name\n1,Harriers'],
  ['No header', '1,Ann\n2,Bo'],
  ['No header', ''],
  ['nobody below the header', 'Bib,Name\n,\n'],
  ['Columns 2 ("Name") and 3 ("name")', 'Bib,Name,name\n1,Ann,Bo'],
  ['Row 3: This row cannot be read', 'Bib,Name\n1,Ann\n2,"Bo\n3,Cy'],
  ['save it as CSV UTF-8', Buffer.from('Bib,Name\n1,Åsa', 'latin1')],
  ['save it as CSV UTF-8', Buffer.from('Bib,Name\n1,Ann', 'utf16le')],
  ['at most 100,000 rows', `Bib,Name${'\n1,Ann'.repeat(100_001)}`],
])('a refusal says "%s"', async (cause, file) => {
  await expect(read(file)).rejects.toThrow(cause);
});

test('row numbers count title rows, multi-line cells and empty lines as a spreadsheet does', async () => {
  const {entries} = await read(
    '\uFEFF"Été\n2027"\r\n\r\nBib,Name\r\n1,Ann\r\n\r\n  \r\n,\r\n2,Bo',
  );
  expect(entries.map(({row}) => row)).toEqual([4, 8]);
});

test('a damaged file gives people, problems or a refusal', async () => {
  await fc.assert(
    fc.asyncProperty(
      damaged(
        `Start list\nBib,Name,Emergency contact,Course\n${joined},10K\n7,"Ek, Eva",,Marathon\n`,
      ),
      bytes =>
        readStartList(bytes, twoCourses).then(
          ({entries, problems}) =>
            entries.length + problems.length > 0 &&
            entries.every(({bib, name}) => bib && name),
          error => error instanceof ApiError,
        ),
    ),
    {seed: 5, numRuns: 1000},
  );
});
