import type { NotificationKind } from '../../src/services/reminders/content';
import type {
  AlertOptions,
  DeliveryStatus,
  ReminderResponse,
  ScheduledReminder,
} from '../../src/services/reminders/types';
import type { Clock } from '../../src/services/types';

export interface FakeNotification extends ScheduledReminder {
  kind: NotificationKind;
  options: AlertOptions;
}

/** An in-memory model of the operating system's notification state. It outlives the app. */
export class FakeNotificationCenter {
  deliveryStatus: DeliveryStatus = 'available';
  /** The status that results from the permission prompt. */
  promptResult: DeliveryStatus = 'available';
  skinCheckTimes: string[] = [];
  lastResponse: ReminderResponse | null = null;
  readonly responseListeners = new Set<(response: ReminderResponse) => void>();

  private pending: FakeNotification[] = [];
  private delivered: FakeNotification[] = [];
  private areLiftRemindersHidden = false;

  constructor(private readonly clock: Clock) {}

  addNotification(kind: NotificationKind, fireAt: Date, options: AlertOptions): string {
    const notificationId = crypto.randomUUID();
    this.pending.push({ notificationId, kind, fireAt, options });
    this.pending.sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
    return notificationId;
  }

  listPending(): FakeNotification[] {
    this.deliverDueNotifications();
    return this.pending;
  }

  listDelivered(): FakeNotification[] {
    this.deliverDueNotifications();
    return this.delivered;
  }

  cancelPending(isMatch: (notification: FakeNotification) => boolean): void {
    this.pending = this.listPending().filter((notification) => !isMatch(notification));
  }

  dismissDelivered(isMatch: (notification: FakeNotification) => boolean): void {
    this.delivered = this.listDelivered().filter((notification) => !isMatch(notification));
  }

  setLiftRemindersHidden(areHidden: boolean): void {
    this.deliverDueNotifications();
    this.areLiftRemindersHidden = areHidden;
  }

  sendResponse(response: ReminderResponse): void {
    this.lastResponse = response;
    this.responseListeners.forEach((listener) => listener(response));
  }

  private deliverDueNotifications(): void {
    const now = this.clock.getNow();
    const dueNotifications = this.pending.filter(({ fireAt }) => fireAt.getTime() <= now);
    this.pending = this.pending.slice(dueNotifications.length);
    if (this.deliveryStatus !== 'available') return;
    this.delivered.push(
      ...dueNotifications.filter(({ kind }) => kind !== 'lift' || !this.areLiftRemindersHidden),
    );
  }
}
