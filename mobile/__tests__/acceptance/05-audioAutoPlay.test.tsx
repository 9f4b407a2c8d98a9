import { screen } from '@testing-library/react-native';

import { createAudioStop } from '../support/factories';
import { emitPlayerStatus, getPlayedTitles, launchOutdoors, moveTo } from '../support/outdoorSteps';

async function arriveAtStop() {
  const phone = await launchOutdoors({
    content: { audioStops: [createAudioStop({ triggerRadiusM: 50 })] },
    settings: { autoPlayAudio: true },
  });
  await moveTo(phone, [30, 0]);
  await screen.findByRole('button', { name: 'Pause' });
  return phone;
}

describe('acceptance check 5: a position 30 m from a stop with a 50 m radius', () => {
  it('starts the stop once', async () => {
    const phone = await arriveAtStop();

    await moveTo(phone, [29, 0], [28, 0]);

    expect(getPlayedTitles(phone)).toEqual(['The old bell']);
  });

  it('does not replay it after moving away and back', async () => {
    const phone = await arriveAtStop();
    await emitPlayerStatus(phone, { state: 'ended' });

    await moveTo(phone, [500, 0], [30, 0]);

    expect(getPlayedTitles(phone)).toEqual(['The old bell']);
  });
});
