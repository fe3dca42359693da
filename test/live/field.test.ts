import {Field} from '../../src/live/field';
import {rosterOf} from '../../src/live/roster';
import {buildFix, buildRunner, NOW} from './builders';
import {buildLiveRows} from './fakeFeedSource';

const ROSTER = rosterOf([['1', '020', 'Zoë Müller', '1']]);

const buildRowsAt = (progressM: number) =>
  buildLiveRows([buildRunner({fix: buildFix({progressM})})]);

describe('rows that arrive before the first roster', () => {
  let field: Field;
  beforeEach(() => {
    field = new Field();
    field.applySnapshot(buildRowsAt(1000));
  });

  const getProgressM = () => field.getRunners(NOW, [], false)[0].fix.progressM;

  test('a snapshot is applied with the roster', () => {
    field.applyRoster(ROSTER);
    expect(getProgressM()).toBe(1000);
  });

  test('an update overrides the snapshot before it', () => {
    field.applyRows(buildRowsAt(2000));
    field.applyRoster(ROSTER);
    expect(getProgressM()).toBe(2000);
  });

  test('a snapshot overrides the update before it', () => {
    field.applyRows(buildRowsAt(2000));
    field.applySnapshot(buildRowsAt(3000));
    field.applyRoster(ROSTER);
    expect(getProgressM()).toBe(3000);
  });

  test('the snapshot is not applied again with the next roster', () => {
    field.applyRoster(ROSTER);
    field.applyRows(buildRowsAt(2000));
    field.applyRoster(ROSTER);
    expect(getProgressM()).toBe(2000);
  });

  test('a row that the first roster lacks is applied with a later one', () => {
    field.applyRoster([]);
    field.applyRoster(ROSTER);
    expect(getProgressM()).toBe(1000);
  });
});
