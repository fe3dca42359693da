import type {EventSourceMessage} from 'eventsource-parser';
import type {Alert} from '../../core/api/alerts';
import {unpackRunner} from '../../core/api/live';
import type {LiveRows, LiveRunner} from '../../core/api/live';

/** Records live stream events, and the state that a console derives from them. */
export class StreamRecorder {
  readonly events: EventSourceMessage[] = [];
  readonly runnersById = new Map<string, LiveRunner>();
  readonly alertsById = new Map<string, Alert>();

  readonly handleEvent = (message: EventSourceMessage): void => {
    this.events.push(message);
    const data = JSON.parse(message.data);
    if (message.event === 'snapshot') {
      this.storeRunners(data);
      this.storeAlerts(data.alerts);
    } else if (message.event === 'markers') {
      this.storeRunners(data);
    } else if (message.event === 'alert') {
      this.storeAlerts([data]);
    }
  };

  getEvents(name: string): EventSourceMessage[] {
    return this.events.filter(({event}) => event === name);
  }

  getLastEventId(): string | undefined {
    return this.events.findLast(({id}) => id)?.id;
  }

  private storeRunners({origin, rows}: LiveRows): void {
    for (const row of rows) {
      const runner = unpackRunner(row, origin);
      this.runnersById.set(runner.id, runner);
    }
  }

  private storeAlerts(alerts: Alert[]): void {
    alerts.forEach(alert => this.alertsById.set(alert.id, alert));
  }
}
