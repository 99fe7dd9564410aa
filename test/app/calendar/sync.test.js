import { parseLocalDateTime } from '@calendula/domain/localTime.js';
import { addDays } from '@calendula/domain/moscowTime.js';
import {
  doseStatesChanged,
  selectCalendar,
  selectCourse,
  selectUnsyncedChanges,
} from '../../../src/redux/slices/coursesSlice';
import { selectIsOffline } from '../../../src/redux/slices/networkSlice';
import { selectIsSessionExpired } from '../../../src/redux/slices/sessionSlice';
import {
  deleteCourse,
  markDoses,
  saveCourse,
  syncCourses,
} from '../../../src/redux/thunks/courseThunks';
import { signOut } from '../../../src/redux/thunks/sessionThunks';
import {
  buildCourse,
  buildDoseEvent,
  buildYearLongCourses,
} from '../../support/calendarData';
import {
  addCourses,
  selectFirstDayStates,
  setDeviceTime,
  setUpCalendarServer,
  waitForReminders,
} from '../support/calendar';
import {
  createErrorResponse,
  dropResponse,
  matchRequests,
} from '../support/requestHandlers';
import { startStore } from '../support/startStore';

const FIRST_DOSE = { courseId: 'magne', scheduledAt: '2027-01-14T09:00' };

const server = setUpCalendarServer();

const selectDoseText = state => selectCourse(state, 'magne')?.dose;

function waitForUpload(app) {
  return app.waitForState(selectUnsyncedChanges, {
    courses: [],
    doseEvents: [],
  });
}

/** Starts a device with its own session of `customer`, and waits for its first sync. */
async function startDevice(customer) {
  const session = await server.createTestSession(customer);
  const app = await startStore({ server, customer: session });
  await app.dispatch(syncCourses());

  return { ...app, session };
}

async function createCustomerWithCourse() {
  const customer = await server.createTestCustomer();
  await server.syncTestCourses({ customer, courses: [buildCourse()] });

  return customer;
}

async function disconnectDevice(app) {
  app.goOffline();
  await app.waitForState(selectIsOffline, true);
}

/** Returns two offline devices with one course. The server's clock is then at 08:50. */
async function startOfflineDevices() {
  const customer = await createCustomerWithCourse();
  const devices = [await startDevice(customer), await startDevice(customer)];
  await disconnectDevice(devices[0]);
  await disconnectDevice(devices[1]);
  await server.clock.setNow(parseLocalDateTime('2027-01-14T08:50'));

  return devices;
}

async function dispatchAt(app, localDateTime, action) {
  await setDeviceTime(app, localDateTime);
  app.dispatch(action);
}

async function reconnectInOrder(...devices) {
  for (const app of devices) {
    app.goOnline();
    await waitForUpload(app);
  }
  await Promise.all(devices.map(app => app.dispatch(syncCourses())));
}

/** Passes the next sync request alone to `handler`. */
function interceptNextSync(app, handler) {
  app.interceptRequests(
    matchRequests('POST /courses/sync', (...args) => {
      app.interceptRequests();
      return handler(...args);
    }),
  );
}

test.each([
  ['first', devices => devices],
  ['last', devices => [...devices].reverse()],
])(
  'two offline devices converge on the later changes when the phone reconnects %s',
  async (_title, orderDevices) => {
    const [phone, tablet] = await startOfflineDevices();
    await dispatchAt(
      phone,
      '2027-01-14T08:10',
      saveCourse({ id: 'magne', dose: 'phone' }),
    );
    await dispatchAt(
      tablet,
      '2027-01-14T08:20',
      saveCourse({ id: 'magne', dose: 'tablet' }),
    );
    await dispatchAt(
      tablet,
      '2027-01-14T08:30',
      markDoses([FIRST_DOSE], 'skipped'),
    );
    await dispatchAt(
      phone,
      '2027-01-14T08:40',
      markDoses([FIRST_DOSE], 'taken'),
    );

    await reconnectInOrder(...orderDevices([phone, tablet]));

    expect(phone.select(selectDoseText)).toBe('tablet');
    expect(phone.select(selectFirstDayStates)).toEqual(['taken']);
    expect(tablet.select(selectCalendar)).toEqual(phone.select(selectCalendar));
  },
);

test.each([
  ['first', devices => devices],
  ['last', devices => [...devices].reverse()],
])(
  'a deleted course stays deleted after a later edit when the deletion arrives %s',
  async (_title, orderDevices) => {
    const [phone, tablet] = await startOfflineDevices();
    await dispatchAt(phone, '2027-01-14T08:10', deleteCourse('magne'));
    await dispatchAt(
      tablet,
      '2027-01-14T08:20',
      saveCourse({ id: 'magne', days: 30 }),
    );

    await reconnectInOrder(...orderDevices([phone, tablet]));

    expect(tablet.select(selectCourse, 'magne').deletedAt).toBe(
      '2027-01-14T08:10',
    );
    expect(tablet.select(selectCalendar)).toEqual(phone.select(selectCalendar));
    await waitForReminders(tablet, []);
  },
);

test('a device whose clock is a year ahead does not freeze the course', async () => {
  const [phone, tablet] = await startOfflineDevices();
  await dispatchAt(
    phone,
    '2028-01-14T08:10',
    saveCourse({ id: 'magne', dose: 'phone' }),
  );
  await reconnectInOrder(phone);

  await dispatchAt(
    tablet,
    '2027-01-14T08:51',
    saveCourse({ id: 'magne', dose: 'tablet' }),
  );
  await reconnectInOrder(tablet, phone);

  expect(phone.select(selectDoseText)).toBe('tablet');
});

test('a device whose clock is years behind can still edit the course', async () => {
  const [phone, tablet] = await startOfflineDevices();

  await dispatchAt(
    phone,
    '2020-01-01T00:00',
    saveCourse({ id: 'magne', dose: 'phone' }),
  );
  await reconnectInOrder(phone, tablet);

  expect(tablet.select(selectDoseText)).toBe('phone');
});

test('a connected device receives a change through a socket event', async () => {
  const customer = await createCustomerWithCourse();
  const app = await startDevice(customer);
  await app.waitForSocket();
  await app.dispatch(syncCourses());

  await server.syncTestCourses({ customer, doseEvents: [buildDoseEvent()] });

  await app.waitForState(selectFirstDayStates, ['taken']);
});

test('changes made during a sync are sent after it', async () => {
  const customer = await createCustomerWithCourse();
  const app = await startDevice(customer);
  interceptNextSync(app, async (_request, forward) => {
    const response = await forward();
    app.dispatch(saveCourse({ id: 'magne', dose: 'second' }));
    app.dispatch(markDoses([FIRST_DOSE], 'skipped'));
    return response;
  });

  app.dispatch(saveCourse({ id: 'magne', dose: 'first' }));
  app.dispatch(markDoses([FIRST_DOSE], 'taken'));
  await waitForUpload(app);

  expect(await server.syncTestCourses({ customer })).toMatchObject({
    courses: [{ dose: 'second' }],
    doseEvents: [{ state: 'skipped' }],
  });
});

test.each([
  ['a lost response', dropResponse],
  ['a 503', () => createErrorResponse(503)],
])('repeats a sync after %s', async (_title, handler) => {
  const customer = await createCustomerWithCourse();
  const app = await startDevice(customer);
  await app.waitForSocket();
  await app.dispatch(syncCourses());
  interceptNextSync(app, handler);

  app.dispatch(markDoses([FIRST_DOSE], 'taken'));
  await waitForUpload(app);

  expect(await server.syncTestCourses({ customer })).toMatchObject({
    doseEvents: [{ state: 'taken' }],
  });
});

test("a guest's courses and marks join those of the account, in batches", async () => {
  const customer = await createCustomerWithCourse();
  const app = await startStore({ server });
  addCourses(app, buildYearLongCourses(25));
  const doseEvents = Array.from({ length: 1100 }, (_, index) =>
    buildDoseEvent({
      courseId: 'course-24',
      scheduledAt: `${addDays('2027-01-14', index % 100)}T${10 + Math.floor(index / 100)}:00`,
    }),
  );
  app.dispatch(doseStatesChanged(doseEvents));
  expect(app.requests).not.toContain('POST /courses/sync');

  await app.signIn(customer);
  await app.dispatch(syncCourses());
  const tablet = await startDevice(customer);

  expect(app.select(selectCalendar).courses).toHaveLength(26);
  expect(
    await server.queryRows(
      'SELECT count(*) FROM dose_events WHERE user_id = $1',
      [customer.id],
    ),
  ).toEqual([{ count: 1100 }]);
  expect(tablet.select(selectCalendar).doseLog).toEqual(
    app.select(selectCalendar).doseLog,
  );
});

test('a sign-out during a sync leaves no course on the device', async () => {
  const app = await startStore({ server });
  interceptNextSync(app, async (_request, forward) => {
    const response = await forward();
    await app.dispatch(signOut());
    return response;
  });

  await app.signIn(await createCustomerWithCourse());
  await app.dispatch(syncCourses());

  expect(app.select(selectCalendar).courses).toEqual([]);
});

describe('after the session expires with an unsent mark', () => {
  async function startExpiredDevice() {
    const app = await startDevice(await createCustomerWithCourse());
    await disconnectDevice(app);
    app.dispatch(markDoses([FIRST_DOSE], 'taken'));
    await app.session.api.post('/auth/sign-out');

    app.goOnline();
    await app.waitForState(selectIsSessionExpired, true);

    return { app: await app.restart(), customer: app.session };
  }

  test('the calendar shows nothing of the account', async () => {
    const { app } = await startExpiredDevice();

    expect(app.select(selectCalendar)).toEqual({
      courses: [],
      doseLog: {},
      snoozes: [],
    });
  });

  test('the same customer gets the course and the mark back', async () => {
    const { app, customer } = await startExpiredDevice();

    await app.signIn(await server.createTestSession(customer));
    await waitForUpload(app);

    await app.waitForState(selectFirstDayStates, ['taken']);
  });

  test('another customer does not receive the mark', async () => {
    const { app } = await startExpiredDevice();

    await app.signIn(await createCustomerWithCourse());
    await app.dispatch(syncCourses());

    expect(app.select(selectFirstDayStates)).toEqual(['pending']);
  });
});
