import type {RowProblem} from '../../core/api/common';
import {participantInput} from '../../core/api/participants';
import type {ParticipantInput} from '../../core/api/participants';
import {courseKey} from '../courses/courseKey';
import {inTurns} from '../inTurns';
import type {Field} from './columns';
import {chooseLayout} from './layout';
import type {Layout, NamedCourse} from './layout';
import {refuseRow} from './problems';
import {readTable} from './table';
import type {Header} from './table';

export type Entry = ParticipantInput & {row: number};

export type StartList = {
  entries: Entry[];
  problems: RowProblem[];
  usedColumns: string[];
  ignoredColumns: string[];
};

type Sheet = {
  header: Header;
  layout: Layout;
  courses: Map<string, NamedCourse>;
};

const FIELD_WORDS: Record<PropertyKey, string> = {
  name: 'Name',
  bib: 'Bib',
  emergencyContact: 'Emergency contact',
  email: 'E-mail',
  phone: 'Mobile number',
};

/** How a spreadsheet shows a phone number that it took for a quantity. The last digits are gone. */
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

/** A row's participant, or what is wrong with it. */
const readRow = (
  cells: string[],
  {header, layout, courses}: Sheet,
): ParticipantInput | string => {
  const cell = (field: Field): string =>
    cells[layout[field]?.index ?? -1] ?? '';
  const words = (...fields: Field[]): string =>
    fields.map(cell).join(' ').replace(/\s+/g, ' ').trim();

  if (cells.slice(header.cells.length).some(Boolean)) {
    return 'It has more cells than the header. Put quotation marks around a cell that holds the separator.';
  }
  if (
    Object.values(layout).some(
      column => column && swallowsRow(cells[column.index] ?? '', header),
    )
  ) {
    return 'A quotation mark in it is not closed, so it runs on into the next row.';
  }
  const rounded = [
    cell('contactName'),
    cell('contactPhone'),
    cell('phone'),
  ].find(number => ROUNDED_NUMBER.test(number));
  if (rounded) {
    return `The spreadsheet turned a phone number into ${rounded}. Format that column as text and enter the number again.`;
  }
  const course = layout.course && courses.get(courseKey(cell('course')));
  if (layout.course && !course) {
    const names = [...courses.values()].map(({name}) => name).join(', ');
    return `"${cell('course').slice(0, 80)}" is not a course of this event. Use one of: ${names}.`;
  }

  const {data, error} = participantInput.safeParse({
    bib: words('bib'),
    name: words('firstName', 'name', 'lastName').normalize(),
    emergencyContact: words(
      'contactFirstName',
      'contactName',
      'contactLastName',
      'contactPhone',
    ).normalize(),
    email: words('email'),
    phone: words('phone'),
    courseId: course && String(course.id),
  });
  return (
    data ??
    error.issues
      .map(({path, message}) => `${FIELD_WORDS[path[0]]}: ${message}.`)
      .join(' ')
  );
};

const swallowsRow = (cell: string, {cells, separator}: Header): boolean =>
  /[\r\n]/.test(cell) && cell.split(separator).length >= cells.length;

export const readStartList = async (
  bytes: Buffer,
  courses: NamedCourse[],
): Promise<StartList> => {
  const table = await readTable(bytes);
  const {header, rows} = table;
  const layout = chooseLayout(table, courses);
  if (rows.length === 0) {
    throw refuseRow(header.row, 'There is nobody below the header.');
  }

  const sheet = {
    header,
    layout,
    courses: new Map(courses.map(course => [courseKey(course.name), course])),
  };
  const entries: Entry[] = [];
  const problems: RowProblem[] = [];
  for await (const slice of inTurns(rows, 1000)) {
    for (const {row, cells} of slice) {
      const read = readRow(cells, sheet);
      if (typeof read === 'string') {
        problems.push({row, message: read});
      } else {
        entries.push({...read, row});
      }
    }
  }

  const used = new Set(Object.values(layout).map(column => column?.index));
  return {
    entries,
    problems,
    usedColumns: header.cells.filter((_, index) => used.has(index)),
    ignoredColumns: header.cells.filter(
      (name, index) => name && !used.has(index),
    ),
  };
};
