import type {PhoneState} from '../../standIns/phoneState';
import type {RoutePosition, Motion} from './runnerMotion';

export type Question = PhoneState['prompts'][number];

export type SystemScreen = 'lock' | 'settings' | 'notifications';

/** What the system draws over the app. */
type Overlay = {kind: SystemScreen} | {kind: 'link'; url: string};

export type HandsetState = {
  /** Null while the app is dead. A new `id` is a new process. */
  process: {id: number; link: string} | null;
  overlay: Overlay | null;
  prompt: {question: Question; answer(granted: boolean): void} | null;
  motion: Motion;
  /** Null until the phone has joined an event that has a route. */
  routePosition: RoutePosition | null;
  entry: {participantId: string; eventId: string} | null;
};

export const newHandsetState: HandsetState = {
  process: null,
  overlay: null,
  prompt: null,
  motion: 'run',
  routePosition: null,
  entry: null,
};
