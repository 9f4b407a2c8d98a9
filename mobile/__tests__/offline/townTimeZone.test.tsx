import { screen } from '@testing-library/react-native';

import { createEvent } from '../support/factories';
import { deleteOfflineData } from '../support/outdoorSteps';
import { launchApp, pressButton, pressTab, restartApp } from '../support/renderApp';
import { createPhoneWithSavedEvent } from '../support/residentSteps';

it('keeps planner times in town time after the offline data is deleted', async () => {
  const concert = createEvent({ startAt: '2027-06-18T17:00:00Z', endAt: '2027-06-18T18:30:00Z' });
  const phone = await launchApp(await createPhoneWithSavedEvent(concert));

  await deleteOfflineData();
  await screen.findByText('The offline data is deleted.');
  await restartApp(phone);
  await pressButton('Later');
  await pressTab('Planner');

  expect(await screen.findByText(/19:00–20:30/)).toBeVisible();
});
