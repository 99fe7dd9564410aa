import { findDose } from '@calendula/domain/doses.js';
import { refreshTimeZone } from '@calendula/domain/localTime.js';
import {
  calculateSnoozeTimestamp,
  planReminders,
} from '@calendula/domain/reminders.js';
import { isAnyOf } from '@reduxjs/toolkit';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { appForegrounded, appStarted } from '../lifecycleActions';
import {
  courseChanged,
  doseStatesChanged,
  dosesSnoozed,
  selectCalendar,
  syncResponseReceived,
} from '../slices/coursesSlice';
import {
  selectIsSessionExpired,
  signedIn,
  signedOut,
} from '../slices/sessionSlice';
import {
  doseRemindersToggled,
  languageChanged,
  selectAreDoseRemindersEnabled,
} from '../slices/settingsSlice';
import { markDoses, syncCourses } from '../thunks/courseThunks';
import {
  applyReminderPlan,
  cancelSessionExpiryNotification,
  displaySessionExpiryNotification,
  isReminderNotification,
  listDueNotificationIds,
  parseDoseKeys,
} from './reminderNotifications';

const EMPTY_CALENDAR = { courses: [], doseLog: {}, snoozes: [] };

const isCalendarAction = isAnyOf(
  courseChanged,
  doseStatesChanged,
  syncResponseReceived,
  doseRemindersToggled,
  signedIn,
);

function selectReminderCalendar(state) {
  return selectAreDoseRemindersEnabled(state)
    ? selectCalendar(state)
    : EMPTY_CALENDAR;
}

function hasCalendarChanged(action, state, previousState) {
  return (
    isCalendarAction(action) &&
    selectReminderCalendar(state) !== selectReminderCalendar(previousState)
  );
}

/** Removes the displayed reminders that the action has left without a pending dose. */
async function dismissResolvedReminders(
  _,
  { getState, getOriginalState, extra: { clock, notifications } },
) {
  const now = clock.getNow();
  const [previousIds, dueIds] = [getOriginalState(), getState()].map(state =>
    listDueNotificationIds(selectReminderCalendar(state), now),
  );

  await Promise.all(
    previousIds
      .filter(id => !dueIds.includes(id))
      .map(id => notifications.cancelNotification(id)),
  );
}

function applyNotificationAction({ actionId, notification }) {
  return async (dispatch, getState, { clock, flushStorage, notifications }) => {
    // A dose that was marked after the notification was displayed keeps its state.
    const calendar = selectCalendar(getState());
    const doseKeys = parseDoseKeys(notification).filter(
      doseKey => findDose(calendar, doseKey)?.state === 'pending',
    );

    if (actionId === 'snooze') {
      const timestamp = calculateSnoozeTimestamp(clock.getNow());
      dispatch(dosesSnoozed({ doseKeys, timestamp }));
    } else {
      dispatch(markDoses(doseKeys, actionId));
    }

    await flushStorage();
    await notifications.cancelNotification(notification.id);
  };
}

export function startReminderListeners(startListening) {
  const enqueueTask = createTaskQueue();

  // Runs are queued, and each reads the state when it starts.
  function rescheduleReminders({ getState, extra }, { isForced = false } = {}) {
    refreshTimeZone(extra.clock.getNow());

    return enqueueTask(() =>
      applyReminderPlan(extra, {
        calendar: selectReminderCalendar(getState()),
        isForced,
      }),
    );
  }

  // With the app closed, the system may end the process as soon as this resolves.
  async function handleNotificationEvent(event, listenerApi) {
    const isReminderAction =
      event.type === 'action' && isReminderNotification(event.notification);

    if (isReminderAction) {
      await listenerApi.dispatch(applyNotificationAction(event));
    }
    await Promise.all([
      rescheduleReminders(listenerApi),
      isReminderAction && listenerApi.dispatch(syncCourses()),
    ]);
  }

  startListening({
    actionCreator: appStarted,
    effect: (_, listenerApi) => {
      listenerApi.extra.notifications.subscribe(
        event => handleNotificationEvent(event, listenerApi),
        ['action', 'delivered'],
      );

      // After a force-stop Android has dropped the alarms that notifee still lists.
      return rescheduleReminders(listenerApi, { isForced: true });
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(appForegrounded, languageChanged)(action) ||
      hasCalendarChanged(action, state, previousState),
    effect: (_, listenerApi) => rescheduleReminders(listenerApi),
  });

  startListening({
    predicate: hasCalendarChanged,
    effect: dismissResolvedReminders,
  });

  startListening({
    actionCreator: signedOut,
    effect: async (_, listenerApi) => {
      const { getState, getOriginalState, extra } = listenerApi;
      const calendar = selectReminderCalendar(getOriginalState());
      const isExpired = selectIsSessionExpired(getState());

      // A run that was in progress may have scheduled notifications after the sign-out cancelled them.
      await rescheduleReminders(listenerApi);

      // A session can expire with the app closed, and reminders must not stop unnoticed.
      if (
        isExpired &&
        planReminders(calendar, extra.clock.getNow()).length > 0
      ) {
        await displaySessionExpiryNotification(extra.notifications);
      }
    },
  });

  startListening({
    actionCreator: signedIn,
    effect: (_, { extra }) =>
      cancelSessionExpiryNotification(extra.notifications),
  });
}
