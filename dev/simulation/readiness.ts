import type {ReadinessReport} from '../../core/api/readiness';

/** The report of a phone with no readiness problem. */
export const READY_REPORT: ReadinessReport = {
  os: 'android',
  location: 'always',
  precise: true,
  locationOn: true,
  notifications: true,
  batterySaver: false,
  batteryOptimised: false,
  battery: 90,
};
