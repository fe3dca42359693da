export type PushPayload = {
  eventId: string;
  alertId: string;
  title: string;
  body: string;
};

export interface PushChannel {
  /** Resolves to the endpoint at which this device can be reached. */
  register(): Promise<string>;
  /** Calls back when the person opens a notification. Returns an unsubscribe function. */
  onMessage(callback: (payload: PushPayload) => void): () => void;
  send(staffId: string, payload: PushPayload): Promise<void>;
}
