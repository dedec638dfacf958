import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../fakes/device';
import { FakeNotificationPermission } from '../fakes/reminders';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

const EVENING = { hour: 20, minute: 0 };
const DENIED_ROW = /Off – enable in system settings/;

async function renderWithReminder() {
  const services = await renderApp('/settings', {
    settings: { reminderTime: EVENING },
    services: { notificationPermission: new FakeNotificationPermission('granted') },
  });
  await screen.findByLabelText('Reminder time');
  return services;
}

async function denyReminder() {
  const notificationPermission = new FakeNotificationPermission('undetermined', 'denied');
  const services = await renderApp('/settings', { services: { notificationPermission } });
  await pressControl('switch', 'Daily reminder');
  await screen.findByText(DENIED_ROW);
  return services;
}

it('asks for no permission before the reminder is turned on', async () => {
  const { notificationPermission } = await renderApp('/settings');

  expect(notificationPermission.requestPermission).not.toHaveBeenCalled();
});

it('schedules the reminder when it is turned on and permitted', async () => {
  const { reminderScheduler } = await renderApp('/settings');

  await pressControl('switch', 'Daily reminder');

  await waitFor(() =>
    expect(reminderScheduler.schedule).toHaveBeenCalledWith(EVENING, expect.anything()),
  );
});

it('schedules the stored reminder again at launch', async () => {
  const { reminderScheduler } = await renderWithReminder();

  expect(reminderScheduler.schedule).toHaveBeenCalledTimes(1);
});

it('moves the reminder to the picked time', async () => {
  const { reminderScheduler } = await renderWithReminder();

  await act(async () =>
    fireEvent(screen.getByLabelText('Reminder time'), 'change', { hour: 7, minute: 30 }),
  );

  expect(reminderScheduler.schedule).toHaveBeenLastCalledWith(
    { hour: 7, minute: 30 },
    expect.anything(),
  );
});

it('rewrites the reminder in a new interface language', async () => {
  const { reminderScheduler } = await renderWithReminder();

  await pressControl('radio', '繁體中文');

  expect(reminderScheduler.schedule.mock.lastCall[1].title).toBe('藍鵲來報信了');
});

it('cancels the reminder when it is turned off', async () => {
  const { reminderScheduler } = await renderWithReminder();

  await pressControl('switch', 'Daily reminder');

  expect(reminderScheduler.cancel).toHaveBeenCalledTimes(1);
});

it('schedules nothing when permission is denied', async () => {
  const { reminderScheduler } = await denyReminder();

  expect(reminderScheduler.schedule).not.toHaveBeenCalled();
});

it('opens system settings from the denied row', async () => {
  const { notificationPermission } = await denyReminder();

  await pressButton(DENIED_ROW);

  expect(notificationPermission.openSystemSettings).toHaveBeenCalled();
});

it('starts the reminder on return from granting permission', async () => {
  const { notificationPermission, reminderScheduler } = await denyReminder();

  await setAppState('background');
  notificationPermission.status = 'granted';
  await setAppState('active');

  await waitFor(() => expect(reminderScheduler.schedule).toHaveBeenCalled());
});

it('asks for permission when the reminder was restored from a backup', async () => {
  const { notificationPermission } = await renderApp('/settings', {
    settings: { reminderTime: EVENING },
  });

  await pressButton(DENIED_ROW);

  expect(notificationPermission.requestPermission).toHaveBeenCalled();
});
