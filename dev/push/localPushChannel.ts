import type {PushChannel, PushPayload} from '../../core/pushChannel';
import type {Alarm} from '../../core/rules/alarms';
import {useFieldStore} from '../../src/live/fieldStore';
import {markerWords} from '../../src/live/words';

/** How this device raises a local notification. */
export interface Notifier {
  show(payload: PushPayload): Promise<void>;
  /** Calls back when the person opens one. Returns an unsubscribe function. */
  onOpen(listener: (payload: PushPayload) => void): () => void;
}

const payloadOf = ({alert, reason}: Alarm, others: number): PushPayload => ({
  eventId: alert.eventId,
  alertId: alert.id,
  title: reason === 'overdue' ? 'Overdue' : markerWords[alert.type],
  body: `Bib ${alert.bib}, ${alert.name}${others > 0 ? `, and ${others} more` : ''}`,
});

/** Each SOS gets its own. The rest of one sounding share one. */
const payloadsOf = (alarms: readonly Alarm[]): PushPayload[] => {
  const calls = alarms.filter(({alert}) => alert.type === 'sos');
  const [first, ...others] = alarms.filter(({alert}) => alert.type !== 'sos');
  return [
    ...(first ? [payloadOf(first, others.length)] : []),
    ...calls.map(call => payloadOf(call, 0)),
  ];
};

/** Push with no vendor. It rides on the app's live stream, so it works only while the app runs. */
export const createLocalPushChannel = (notifier: Notifier): PushChannel => {
  useFieldStore.subscribe(({alarms}, before) => {
    // What was already open when the stream began is on screen, and is no news.
    if (alarms !== before.alarms && before.board !== null) {
      payloadsOf(alarms).forEach(payload => notifier.show(payload));
    }
  });
  return {
    register: async () => 'local:live-stream',
    onMessage: callback => notifier.onOpen(callback),
    send: (_staffId, payload) => notifier.show(payload),
  };
};
