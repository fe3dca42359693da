import type {Alert} from '../../core/api/alerts';

/** The unresolved alerts. Copies come from the feed and from calls, in any order. */
export class AlertBook {
  private byId = new Map<string, Alert>();
  private readonly versions = new Map<string, number>();
  private sorted: Alert[] | null = null;

  take(alert: Alert): void {
    if (alert.version < (this.versions.get(alert.id) ?? 0)) {
      return;
    }
    this.versions.set(alert.id, alert.version);
    this.sorted = null;
    if (alert.state === 'resolved') {
      this.byId.delete(alert.id);
    } else {
      this.byId.set(alert.id, alert);
    }
  }

  /** Whatever a snapshot leaves out has been resolved. */
  takeSnapshot(alerts: Alert[]): void {
    const listed = new Set(alerts.map(alert => alert.id));
    this.keepOnly(({id}) => listed.has(id));
    alerts.forEach(alert => this.take(alert));
  }

  keepOnly(keeps: (alert: Alert) => boolean): void {
    this.byId = new Map([...this.byId].filter(([, alert]) => keeps(alert)));
    this.sorted = null;
  }

  /** The same array for as long as nothing changes. */
  newestFirst(): Alert[] {
    this.sorted ??= [...this.byId.values()].sort(
      (a, b) =>
        Number(b.raisedAt > a.raisedAt) - Number(b.raisedAt < a.raisedAt) ||
        Number(b.id) - Number(a.id),
    );
    return this.sorted;
  }
}
