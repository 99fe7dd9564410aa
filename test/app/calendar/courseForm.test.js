import { fireEvent, screen } from '@testing-library/react-native';
import { selectCalendar } from '../../../src/redux/slices/coursesSlice';
import { markDoses } from '../../../src/redux/thunks/courseThunks';
import {
  addCourses,
  pickDateTime,
  setDeviceTime,
  setUpCalendarServer,
  waitForReminders,
} from '../support/calendar';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressControl } from '../support/userActions';

const server = setUpCalendarServer();

async function renderNewCourseForm(beforeRender) {
  const app = await renderApp({
    server,
    route: { name: 'CourseForm' },
    beforeRender,
  });
  await fillField('Название', 'Цинк');

  return app;
}

/** Opens the form at noon on the first day of a course whose 09:00 dose is taken. */
async function renderEditForm() {
  const app = await renderApp({
    server,
    route: { name: 'Calendar' },
    async beforeRender(testStore) {
      await setDeviceTime(testStore, '2027-01-14T12:00');
      addCourses(testStore);
      testStore.dispatch(
        markDoses(
          [{ courseId: 'magne', scheduledAt: '2027-01-14T09:00' }],
          'taken',
        ),
      );
    },
  });
  await pressButton('Изменить: Магне B6');

  return app;
}

async function saveForm() {
  await pressButton('Сохранить');
  await screen.findByRole('heading', { name: 'Мои курсы' });
}

test.each([
  ['an empty name', () => fillField('Название', ' '), 'Заполните это поле'],
  [
    '0 days',
    () => fillField('Сколько дней', '0'),
    'Курс длится от 1 до 365 дней',
  ],
  [
    '366 days',
    () => fillField('Сколько дней', '366'),
    'Курс длится от 1 до 365 дней',
  ],
  [
    'days that are no number',
    () => fillField('Сколько дней', '1,5'),
    'Курс длится от 1 до 365 дней',
  ],
  [
    'a duplicate time',
    () => pickDateTime('Добавить время', '2027-01-14T09:00'),
    'Время повторяется. Измените его или уберите',
  ],
])(
  '%s gets a message at the field and saves nothing',
  async (_title, enterValue, expectedMessage) => {
    const app = await renderNewCourseForm();

    await enterValue();
    await pressButton('Сохранить');

    expect(
      await screen.findByRole('alert', { name: expectedMessage }),
    ).toBeOnTheScreen();
    expect(app.select(selectCalendar).courses).toEqual([]);
  },
);

test('saves the times of a preset after one is changed and one removed', async () => {
  const app = await renderNewCourseForm();

  await pressControl('radio', '3 раза в день');
  await pickDateTime('Изменить время 21:00', '2027-01-14T07:30');
  await pressButton('Убрать время 09:00');
  await pressControl('radio', '14 дней');
  await saveForm();

  expect(app.select(selectCalendar).courses).toMatchObject([
    {
      title: 'Цинк',
      productId: null,
      timesOfDay: ['07:30', '15:00'],
      startDate: '2027-01-14',
      days: 14,
    },
  ]);
});

test('a double tap on Save creates one course', async () => {
  const app = await renderNewCourseForm();
  const saveButton = screen.getByRole('button', { name: 'Сохранить' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByRole('heading', { name: 'Мои курсы' });

  expect(app.select(selectCalendar).courses).toHaveLength(1);
});

test('"Add to calendar" creates a course of the product', async () => {
  const product = await server.createTestProduct();
  const app = await renderApp({
    server,
    route: { name: 'Product', params: { productId: product.id } },
  });

  await pressButton('В календарь');
  await saveForm();

  expect(app.select(selectCalendar).courses).toMatchObject([
    { title: 'Нурофен Форте', productId: product.id },
  ]);
});

test('saving asks for the notification permission, and a denial shows the banner', async () => {
  await renderNewCourseForm(({ services }) =>
    services.notifications.setPromptResult('denied'),
  );

  await saveForm();

  expect(
    await screen.findByRole('button', { name: 'Открыть настройки' }),
  ).toBeOnTheScreen();
});

test('asks before it discards typed text', async () => {
  const app = await renderNewCourseForm();

  await pressButton('Назад');

  expect(await screen.findByText('Выйти без сохранения?')).toBeOnTheScreen();
  expect(app.getRoute().name).toBe('CourseForm');
});

test('an edit keeps the past dose and reschedules the future ones', async () => {
  const app = await renderEditForm();

  await fillField('Доза', '1 таблетка');
  await pickDateTime('Изменить время 09:00', '2027-01-14T10:00');
  await saveForm();

  expect(
    screen.getByLabelText('09:00, Магне B6, 2 таблетки, Принято'),
  ).toBeOnTheScreen();
  await waitForReminders(app, ['2027-01-15T10:00', '2027-01-16T10:00']);
});

test('a deletion keeps the past dose and removes the course from the list', async () => {
  await renderEditForm();

  await pressButton('Удалить курс');
  await pressButton('Удалить');

  expect(
    await screen.findByLabelText('09:00, Магне B6, 2 таблетки, Принято'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('пятница, 15 января, приёмов нет'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Мои курсы')).not.toBeOnTheScreen();
});
