import type {Feature} from './context';
import {downloadRoutes} from './access/routes';
import {cardRoutes} from './codes/cardRoutes';
import {codeRoutes} from './codes/routes';
import {eventRoutes} from './events/routes';
import {incidentLogRoutes} from './incidentLog/routes';
import {messageRoutes} from './messages/routes';
import {pageRoutes} from './pages/routes';
import {fieldRoutes} from './participants/fieldRoutes';
import {participantRoutes} from './participants/routes';
import {phoneRoutes} from './phone/routes';
import {serviceRoutes} from './service/routes';
import {signInRoutes} from './signIn/routes';
import {staffRoutes} from './staff/routes';
import {trackingRoutes} from './tracking/routes';

export const features: Feature[] = [
  cardRoutes,
  codeRoutes,
  downloadRoutes,
  eventRoutes,
  fieldRoutes,
  incidentLogRoutes,
  messageRoutes,
  pageRoutes,
  participantRoutes,
  phoneRoutes,
  serviceRoutes,
  signInRoutes,
  staffRoutes,
  trackingRoutes,
];
