import type {ReadinessReport} from './api/readiness';
import {isLowBattery} from './rules/battery';

export type ReadinessKind =
  | 'permission'
  | 'location_off'
  | 'approximate'
  | 'notifications'
  | 'battery_saver'
  | 'battery_optimised'
  | 'low_battery';

export type ReadinessProblem = {
  kind: ReadinessKind;
  label: string;
  blocksStart: boolean;
};

type Check = ReadinessProblem & {fails(report: ReadinessReport): boolean};

const checks: Check[] = [
  {
    kind: 'permission',
    label: 'Location is not allowed',
    blocksStart: true,
    fails: ({location}) => location === 'denied',
  },
  {
    kind: 'permission',
    label: 'Location only while using the app',
    blocksStart: true,
    fails: ({location}) => location === 'while_using',
  },
  {
    kind: 'location_off',
    label: 'Location is switched off',
    blocksStart: true,
    fails: ({locationOn}) => !locationOn,
  },
  {
    kind: 'approximate',
    label: 'Precise location is off',
    blocksStart: true,
    fails: ({location, precise}) => location !== 'denied' && !precise,
  },
  {
    kind: 'notifications',
    label: 'Notifications are off',
    blocksStart: false,
    fails: ({notifications}) => !notifications,
  },
  {
    kind: 'battery_saver',
    label: 'Battery Saver is on',
    blocksStart: false,
    fails: ({batterySaver}) => batterySaver,
  },
  {
    kind: 'battery_optimised',
    label: 'Battery optimisation is on',
    blocksStart: false,
    fails: ({batteryOptimised}) => batteryOptimised,
  },
  {
    kind: 'low_battery',
    label: 'Battery is low',
    blocksStart: false,
    fails: ({battery}) => isLowBattery(battery),
  },
];

/** What is wrong with a phone, worst first. A ready phone has nothing. */
export const readinessProblems = (
  report: ReadinessReport,
): ReadinessProblem[] => checks.filter(check => check.fails(report));
