import { screen, waitFor } from '@testing-library/react-native';

import { updatePlanner } from '../../src/offline/plannerStorage';
import { upsertItem } from '../../src/utils/plannerItems';
import { resumeApp } from '../support/appState';
import { resetClock, setClock } from '../support/clock';
import { createEvent } from '../support/factories';
import { createInstalledPhone, type Phone } from '../support/phone';
import { createPlannedTrip, createTripItem } from '../support/plannerFactories';
import { launchApp, navigateTo, pressButton, pressByRole, pressTab } from '../support/renderApp';
import {
  createNotifiablePhone,
  createPhoneWithSavedEvent,
  getReminderTimes,
  pressLatestNotification,
  waitForRoute,
} from '../support/residentSteps';

const concert = createEvent({ startAt: '2027-06-18T17:00:00Z', endAt: '2027-06-18T18:30:00Z' });

async function openConcert(arrangePhone?: (phone: Phone) => void): Promise<Phone> {
  const phone = await createInstalledPhone({ content: { events: [concert] } });
  arrangePhone?.(phone);
  await launchApp(phone);
  await navigateTo('EventDetail', { eventId: concert.id });
  await screen.findByText('Reminder');
  return phone;
}

const denyPermission = ({ services }: Phone) => services.notifications.setPermission('denied');

const getOption = (name: string) => screen.getByRole('radio', { name });

beforeEach(() => setClock('2027-06-16T10:00:00Z'));
afterEach(resetClock);

it('is off by default', async () => {
  await openConcert();

  expect(getOption('Off')).toBeChecked();
});

it('disables the 1-day option for an event in 3 hours', async () => {
  setClock('2027-06-18T14:00:00Z');

  await openConcert();

  expect(getOption('1 day before')).toBeDisabled();
  expect(getOption('1 h before')).toBeEnabled();
});

it('disables both options without the permission', async () => {
  await openConcert(denyPermission);

  expect(await screen.findByText(/Reminders need notifications/)).toBeVisible();
  expect(getOption('1 h before')).toBeDisabled();
  expect(getOption('1 day before')).toBeDisabled();
});

it('stays off when the user refuses the permission prompt', async () => {
  await openConcert(({ services }) => services.notifications.setPromptAnswer('denied'));

  await pressByRole('radio', '1 h before');

  await screen.findByText(/Reminders need notifications/);
  expect(getOption('Off')).toBeChecked();
});

it('enables the options after the permission is granted in the system settings', async () => {
  const { services } = await openConcert(denyPermission);
  await pressButton('Open settings');

  services.notifications.setPermission('granted');
  await resumeApp();

  await waitFor(() => expect(getOption('1 h before')).toBeEnabled());
});

it('changes from the planner', async () => {
  const phone = await launchApp(await createPhoneWithSavedEvent(concert, '1h'));
  await pressTab('Planner');

  await pressButton('Reminder for Organ concert');
  await pressByRole('radio', '1 day before');

  await waitFor(() => expect(getReminderTimes(phone)).toEqual([new Date('2027-06-17T17:00:00Z')]));
});

it('precedes the start time chosen for a trip', async () => {
  const phone = await createNotifiablePhone();
  const trip = createPlannedTrip();
  const item = createTripItem(trip);
  await updatePlanner(phone.services.storage, planner => upsertItem(planner, item, trip));
  await launchApp(phone);
  await pressTab('Planner');

  await pressButton('Reminder for To the falls');
  await pressByRole('radio', '09:00');
  await screen.findByRole('radio', { name: '09:00', checked: true });
  await pressByRole('radio', '1 h before');

  await waitFor(() => expect(getReminderTimes(phone)).toEqual([new Date('2027-06-18T06:00:00Z')]));
});

it('opens its event when it is tapped', async () => {
  const phone = await launchApp(await createPhoneWithSavedEvent(concert, '1h'));
  await waitFor(() => expect(getReminderTimes(phone)).toHaveLength(1));
  await phone.services.notifications.fireDueNotifications(Date.parse(concert.startAt));

  await pressLatestNotification(phone);

  await waitForRoute('EventDetail');
});

it('reports that the system refused to schedule it', async () => {
  const phone = await createPhoneWithSavedEvent(concert, '1h');
  jest
    .spyOn(phone.services.notifications, 'scheduleNotification')
    .mockRejectedValue(new Error('Refused'));

  await launchApp(phone);

  expect(await screen.findByText('The reminder couldn’t be set.')).toBeVisible();
});
