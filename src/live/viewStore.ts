import {create} from 'zustand';
import type {RaceEvent} from '../../core/api/events';
import type {Marker} from '../../core/api/participants';
import {everyone} from './filters';
import type {FieldFilter} from './filters';

type FieldTab = 'list' | 'rollCall' | 'checkpoints';
export type AlertsTab = 'urgent' | 'stale' | 'resolved' | 'log' | 'messages';

/** What the operator chose to look at. One panel may set it for another. */
type ViewState = {
  courseId: string | null;
  search: string;
  listFilter: FieldFilter;
  mapFilter: Marker | null;
  /** Whom the map is centred on. Each request is a new object. */
  centred: {participantId: string} | null;
  fieldTab: FieldTab;
  alertsTab: AlertsTab;
  /** Presses of the SOS banner. Each returns Participant Detail to its top. */
  respondCount: number;
  /** The participant of the last such press. */
  respondedToId: string | null;
};

export const useViewStore = create<ViewState>(() => ({
  courseId: null,
  search: '',
  listFilter: everyone,
  mapFilter: null,
  centred: null,
  fieldTab: 'list',
  alertsTab: 'urgent',
  respondCount: 0,
  respondedToId: null,
}));

export const showList = (listFilter: FieldFilter): void =>
  useViewStore.setState({listFilter, search: '', fieldTab: 'list'});

export const centreOn = (participantId: string): void =>
  useViewStore.setState({centred: {participantId}});

/** The chosen course, or null for all: also when the chosen one has been removed. */
export const useCourseId = ({courses}: RaceEvent): string | null =>
  useViewStore(({courseId}) =>
    courses.some(course => course.id === courseId) ? courseId : null,
  );
