import type {RaceStatus} from '../../core/api/participants';
import type {ReadinessReport} from '../../core/api/readiness';
import type {Ending} from '../simulation/stories';

/** What sets one entrant apart. Minutes count from the moment at which the demo opens. */
export type Part = {
  /** Their time as a multiple of the winner's. By default, drawn from the field's spread. */
  slowness?: number;
  ending?: Ending['kind'];
  /** The time of an `ending` before the finish. If omitted, it occurs in the dead zone. */
  endsAtMin?: number;
  straysAtMin?: number;
  sosAtMin?: number;
  batteryNow?: number;
  /** For those who do not run: whether their phone joins all the same. */
  staysHome?: 'joined' | 'not_joined';
  phoneSettings?: Partial<ReadinessReport>;
  /** What the committee has recorded. */
  recordedAs?: RaceStatus;
  note?: string;
};

const ENTRANTS = 210;

const several = (count: number, part: (index: number) => Part): Part[] =>
  Array.from({length: count}, (_, index) => part(index));

/** Their codes are left for whoever tries the demo. */
const SPARE_ENTRANTS = 6;

const notable: Part[] = [
  ...several(4, i => ({slowness: 1 + 0.02 * i})),
  ...several(3, i => ({slowness: 1.03 + 0.02 * i, ending: 'drives_home'})),
  ...several(12, i => ({straysAtMin: i < 2 ? -4 - i : 8 * i - 10})),
  ...several(6, i => ({batteryNow: 11 + i})),
  {
    slowness: 1.9,
    ending: 'collapses',
    endsAtMin: -3,
    sosAtMin: -2,
    note: 'Spoke to the runner: a turned ankle. First aid is walking in.',
  },
  {slowness: 1.5, ending: 'collapses', endsAtMin: 2, sosAtMin: 3},
  {slowness: 2.1, ending: 'collapses', endsAtMin: 24, sosAtMin: 25},
  {slowness: 2.2, ending: 'collapses', endsAtMin: -13},
  {slowness: 2.4, ending: 'phone_dies', endsAtMin: -9, batteryNow: 1},
  {slowness: 1.05, ending: 'phone_dies'},
  {slowness: 2.3, ending: 'stops', endsAtMin: -20},
  {ending: 'withdraws', endsAtMin: -8},
  ...several(2, i => ({
    ending: 'withdraws',
    endsAtMin: -25 - 5 * i,
    recordedAs: 'withdrawn',
    note: 'Collected by the sweep vehicle, and safe.',
  })),
  ...several(4, () => ({staysHome: 'not_joined', recordedAs: 'did_not_start'})),
  {staysHome: 'joined', phoneSettings: {location: 'while_using'}},
  {staysHome: 'joined', phoneSettings: {precise: false}},
  ...several(3, () => ({phoneSettings: {batterySaver: true}})),
  ...several(2, () => ({phoneSettings: {notifications: false}})),
];

/** In bib order, with the notable parts spread among the ordinary ones. */
export const cast: Part[] = [
  ...several(ENTRANTS - SPARE_ENTRANTS, i => notable[i / 4] ?? {}),
  ...several(SPARE_ENTRANTS, () => ({staysHome: 'not_joined'})),
];
