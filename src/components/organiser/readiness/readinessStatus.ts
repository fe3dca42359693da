import type {ReadinessRow} from '../../../../core/api/readiness';
import type {ReadinessKind} from '../../../../core/readinessProblems';
import type {ToneName} from '../../../theme';
import type {IconName} from '../../Icon';

export const READINESS_STATUSES = {
  ready: {label: 'Ready', tone: 'good', icon: 'check'},
  not_ready: {label: 'Not ready', tone: 'warn', icon: 'wrench'},
  joined: {label: 'Joined', tone: 'info', icon: 'hourglass-half'},
  not_joined: {label: 'Not joined', tone: 'quiet', icon: 'minus-circle'},
} satisfies Record<string, {label: string; tone: ToneName; icon: IconName}>;
type ReadinessStatus = keyof typeof READINESS_STATUSES;

export const problemLabels: Record<string, string> = {
  permission: 'Permission',
  location_off: 'Location off',
  approximate: 'Precise location',
  notifications: 'Notifications',
  battery_saver: 'Battery Saver',
  battery_optimised: 'Battery optimisation',
  low_battery: 'Low battery',
} satisfies Record<ReadinessKind, string>;

export const getReadinessStatus = (
  row: ReadinessRow | undefined,
): ReadinessStatus => {
  if (!row) {
    return 'not_joined';
  }
  const [, reportedAt, problems] = row;
  if (reportedAt === null) {
    return 'joined';
  }
  return problems.length > 0 ? 'not_ready' : 'ready';
};

/** Groups `people` by readiness status, and also by each problem kind. */
export const groupByReadiness = <Person extends {id: string}>(
  people: readonly Person[],
  rows: Map<string, ReadinessRow>,
): Partial<Record<string, Person[]>> => {
  const groups: Record<string, Person[]> = {};
  for (const person of people) {
    const row = rows.get(person.id);
    for (const group of [getReadinessStatus(row), ...(row?.[2] ?? [])]) {
      (groups[group] ??= []).push(person);
    }
  }
  return groups;
};
