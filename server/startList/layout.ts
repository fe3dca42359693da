import {courseKey} from '../courses/courseKey';
import type {Column, Field} from './columns';
import {refuseRow} from './problems';
import type {Row, Table} from './table';

export type NamedCourse = {id: number; name: string};

/** The column that each field is read from. */
export type Layout = Partial<Record<Field, Column>>;

const PHONE_NUMBER = /\d([ ().-]*\d){5}/;

const chooseColumn = (
  {header, rows}: Table,
  field: Field,
): Column | undefined => {
  const named = header.columns.filter(column => column.field === field);
  const [best = named[0], ...others] = named
    .filter(({index}) => rows.some(({cells}) => cells[index]))
    .sort((a, b) => a.rank - b.rank);
  const rival = others.find(
    ({index, rank}) =>
      rank === best.rank &&
      rows.some(({cells}) => cells[index] !== cells[best.index]),
  );
  if (rival) {
    throw refuseRow(
      header.row,
      `Columns ${best.index + 1} ("${best.header}") and ${rival.index + 1} ("${rival.header}") claim the same thing but differ. Remove or rename one.`,
    );
  }
  return best;
};

/** Exports carry several such columns, as Event and Distance. The one that names courses counts. */
const chooseCourseColumn = (
  {header, rows}: Table,
  courses: NamedCourse[],
): Column | undefined => {
  const keys = new Set(courses.map(({name}) => courseKey(name)));
  const coursesNamedIn = ({index}: Column): number =>
    [...new Set(rows.map(({cells}) => cells[index] ?? ''))].filter(name =>
      keys.has(courseKey(name)),
    ).length;
  return header.columns
    .filter(({field}) => field === 'course')
    .map(column => ({column, named: coursesNamedIn(column)}))
    .sort((a, b) => b.named - a.named || a.column.rank - b.column.rank)[0]
    ?.column;
};

/** In "Emergency contact, Phone" the number is the contact's, unless the contact has one already. */
const withContactPhone = (columns: Column[], rows: Row[]): Column[] => {
  const contact = columns.findLast(({field}) => field.startsWith('contact'));
  if (
    !contact ||
    columns.some(({field}) => field === 'contactPhone') ||
    rows.filter(({cells}) => PHONE_NUMBER.test(cells[contact.index] ?? ''))
      .length >
      rows.length / 2
  ) {
    return columns;
  }
  return columns.map(column =>
    column.field === 'phone' &&
    column.index === contact.index + 1 &&
    !/participant|runner|athlete|rider/i.test(column.header)
      ? {...column, field: 'contactPhone'}
      : column,
  );
};

const nameColumns = (choose: (field: Field) => Column | undefined): Layout => {
  const [fullName, firstName, lastName] = [
    choose('fullName'),
    choose('firstName'),
    choose('lastName'),
  ];
  if (firstName && lastName) {
    return {firstName, lastName};
  }
  // Beside Vorname or Prénom, Name and Nom mean the surname.
  return fullName
    ? {name: fullName}
    : {firstName, name: choose('name'), lastName};
};

export const chooseLayout = (
  {header, rows}: Table,
  courses: NamedCourse[],
): Layout => {
  const table = {
    rows,
    header: {...header, columns: withContactPhone(header.columns, rows)},
  };
  const choose = (field: Field): Column | undefined =>
    chooseColumn(table, field);

  const bib = choose('bib');
  const names = nameColumns(choose);
  if (!bib) {
    throw refuseRow(
      header.row,
      'The header has no bib column. Name that column "Bib".',
    );
  }
  if (!names.name && !(names.firstName && names.lastName)) {
    throw refuseRow(
      header.row,
      'The header has no name column. Use "Name", or "First name" and "Last name".',
    );
  }
  return {
    bib,
    ...names,
    contactFirstName: choose('contactFirstName'),
    contactName: choose('contactName'),
    contactLastName: choose('contactLastName'),
    contactPhone: choose('contactPhone'),
    email: choose('email'),
    phone: choose('phone'),
    course: courses.length > 1 ? chooseCourseColumn(table, courses) : undefined,
  };
};
