import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeliveryStatus } from '../../services/reminders/types';

export type ReminderStatus = DeliveryStatus | 'schedulingFailed';

interface RemindersState {
  status: ReminderStatus;
  isRequestingPermission: boolean;
  /** Responses handled by this runtime, so that a replay cannot reverse Undo. */
  handledNotificationIds: string[];
}

const initialState: RemindersState = {
  status: 'available',
  isRequestingPermission: false,
  handledNotificationIds: [],
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderStatusChanged(state, action: PayloadAction<ReminderStatus>) {
      state.status = action.payload;
    },
    permissionRequestChanged(state, action: PayloadAction<boolean>) {
      state.isRequestingPermission = action.payload;
    },
    responseHandled(state, { payload: notificationId }: PayloadAction<string>) {
      state.handledNotificationIds.push(notificationId);
    },
  },
  selectors: {
    selectReminderStatus: (state) => state.status,
    selectIsRequestingPermission: (state) => state.isRequestingPermission,
    selectIsResponseHandled: (state, notificationId: string) =>
      state.handledNotificationIds.includes(notificationId),
  },
});

export const { reminderStatusChanged, permissionRequestChanged, responseHandled } =
  remindersSlice.actions;
export const { selectReminderStatus, selectIsRequestingPermission, selectIsResponseHandled } =
  remindersSlice.selectors;
