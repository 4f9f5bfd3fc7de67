export interface AlertOptions {
  sound: boolean;
  vibrate: boolean;
}

export interface ScheduledReminder {
  notificationId: string;
  fireAt: Date;
}

export type DeliveryStatus =
  | 'available'
  /** The system prompt has not been answered, so system settings may not list the app yet. */
  | 'permissionUndetermined'
  | 'permissionDenied'
  | 'channelBlocked';

export type NotificationDestination = 'Today' | 'BodyMap';

export type ReminderResponse =
  | { type: 'liftDone'; notificationId: string }
  | { type: 'open'; destination: NotificationDestination };

export interface ReminderScheduler {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Reports whether the system would show a reminder scheduled with `options`. */
  getDeliveryStatus(options: AlertOptions): Promise<DeliveryStatus>;

  /**
   * Adds one lift reminder per time and returns their ids, which are uuids. Attempts every time,
   * then rejects if any attempt failed.
   */
  schedule(fireTimes: Date[], options: AlertOptions): Promise<string[]>;
  /** Adds the follow-up notifications. The last one says that reminders have stopped. */
  scheduleFollowUps(fireTimes: Date[], options: AlertOptions): Promise<void>;
  /** Cancels the pending lift reminders and follow-ups. Test and skin-check reminders remain. */
  cancelAll(): Promise<void>;
  /** Returns the pending lift reminders in ascending order, without follow-ups. */
  getScheduled(): Promise<ScheduledReminder[]>;

  /** Replaces the daily skin-check reminders with one per local "HH:mm" time. */
  replaceSkinCheckReminders(timesOfDay: string[], options: AlertOptions): Promise<void>;
  /** Schedules a notification without the "Lift done" action, replacing a pending one. */
  scheduleTestReminder(fireAt: Date, options: AlertOptions): Promise<void>;
  /** Shows a lift reminder immediately. */
  presentLiftReminder(options: AlertOptions): Promise<void>;
  /** Shows "Couldn't save, try again" immediately. */
  presentSaveFailure(options: AlertOptions): Promise<void>;

  /** Removes delivered lift reminders and follow-ups from the notification tray. */
  dismissDelivered(): Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  clearAllNotifications(): Promise<void>;

  /** While `isActive`, the system hides lift reminders because the app alerts the user itself. */
  setInAppAlertActive(isActive: boolean): void;
  /**
   * Calls `listener` with the response that launched the app, if any, and with each later one.
   * Returns the unsubscribe function. One response may be delivered more than once.
   */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
  /** Prevents the most recent response from being delivered at the next launch. */
  clearLastResponse(): void;
}
