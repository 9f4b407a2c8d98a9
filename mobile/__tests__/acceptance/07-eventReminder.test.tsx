import { screen, waitFor } from '@testing-library/react-native';

import { resetClock, setClock } from '../support/clock';
import { createEvent } from '../support/factories';
import { pressButton, pressByRole, pressTab, renderApp } from '../support/renderApp';
import { getReminderTimes } from '../support/residentSteps';

async function addConcertWithReminder() {
  const concert = createEvent({ startAt: '2027-06-18T17:00:00Z', endAt: '2027-06-18T18:30:00Z' });
  const phone = await renderApp({ content: { events: [concert] } });
  await pressButton('News & events');
  await pressByRole('radio', 'Events');
  await pressButton('Organ concert');
  await pressByRole('radio', '1 h before');
  await screen.findByRole('radio', { name: '1 h before', checked: true });
  await pressButton('Add to planner');
  await screen.findByText('Added to your planner');
  return phone;
}

beforeEach(() => setClock('2027-06-16T10:00:00Z'));
afterEach(resetClock);

describe('acceptance check 7: adding an event with a 1 h reminder', () => {
  it('lists the item under the date of the event', async () => {
    await addConcertWithReminder();

    await pressTab('Planner');

    expect(await screen.findByRole('heading', { name: 'Friday, 18 June 2027' })).toBeVisible();
    expect(screen.getByText('Organ concert')).toBeVisible();
  });

  it('fires a notification 1 h before the start', async () => {
    const phone = await addConcertWithReminder();
    const { notifications } = phone.services;
    const expectedTime = new Date('2027-06-18T16:00:00Z');
    await waitFor(() => expect(getReminderTimes(phone)).toEqual([expectedTime]));

    await notifications.fireDueNotifications(expectedTime.getTime());

    expect(notifications.shown).toMatchObject([
      { title: 'Organ concert', body: 'Starts Friday, 19:00' },
    ]);
  });
});
