import type {Feature} from './context';
import {downloadRoutes} from './access/routes';
import {alertRoutes} from './alerts/routes';
import {cardRoutes} from './codes/cardRoutes';
import {codeRoutes} from './codes/routes';
import {checkpointRoutes} from './courses/checkpointRoutes';
import {courseRoutes} from './courses/courseRoutes';
import {routeRoutes} from './courses/routeRoutes';
import {eventRoutes} from './events/routes';
import {exportRoutes} from './exports/routes';
import {incidentLogRoutes} from './incidentLog/routes';
import {liveRoutes} from './live/routes';
import {messageRoutes} from './messages/routes';
import {pageRoutes} from './pages/routes';
import {fieldRoutes} from './participants/fieldRoutes';
import {participantRoutes} from './participants/routes';
import {phoneRoutes} from './phone/routes';
import {serviceRoutes} from './service/routes';
import {signInRoutes} from './signIn/routes';
import {staffRoutes} from './staff/routes';
import {importRoutes} from './startList/importRoutes';
import {trackingRoutes} from './tracking/routes';

export const features: Feature[] = [
  alertRoutes,
  cardRoutes,
  checkpointRoutes,
  codeRoutes,
  courseRoutes,
  downloadRoutes,
  eventRoutes,
  exportRoutes,
  fieldRoutes,
  importRoutes,
  incidentLogRoutes,
  liveRoutes,
  messageRoutes,
  pageRoutes,
  participantRoutes,
  phoneRoutes,
  routeRoutes,
  serviceRoutes,
  signInRoutes,
  staffRoutes,
  trackingRoutes,
];
