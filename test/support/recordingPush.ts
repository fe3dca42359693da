import type {PushChannel, PushPayload} from '../../core/pushChannel';

export class RecordingPush implements PushChannel {
  readonly sent: {staffId: string; payload: PushPayload}[] = [];
  private readonly listeners = new Set<(payload: PushPayload) => void>();

  async register(): Promise<string> {
    return 'recording://device';
  }

  onMessage(callback: (payload: PushPayload) => void): () => void {
    this.listeners.add(callback);
    return () => this.listeners.delete(callback);
  }

  async send(staffId: string, payload: PushPayload): Promise<void> {
    this.sent.push({staffId, payload});
  }

  /** Acts as a person who taps the notification. */
  open(payload: PushPayload): void {
    this.listeners.forEach(listener => listener(payload));
  }
}
