import type {RaceEvent} from '../../core/api/events';
import {preparationOf} from '../../src/components/organiser/events/preparation';

const marathon = {name: 'Marathon', route: {lengthM: 42_195}};
const prepared = {
  participants: 40,
  withCode: 40,
  joined: 0,
  tracking: 0,
  staff: 2,
};

const stillToDo = (courses: object[], summary = prepared) =>
  preparationOf({courses, raceControlPhone: '112'} as RaceEvent, summary)
    .filter(({done}) => !done)
    .map(({detail}) => detail);

test('a prepared event has nothing left to do', () => {
  expect(stillToDo([marathon])).toEqual([]);
});

test('a new course and late entries reopen their steps', () => {
  expect(
    stillToDo([marathon, {name: 'Ten', route: null}], {
      ...prepared,
      participants: 43,
    }),
  ).toEqual(['No GPX file yet for Ten', '3 still without one']);
});
