import { act, screen } from '@testing-library/react-native';

import { openTab } from '../../src/navigation/navigationRef';
import { resumeApp } from '../support/appState';
import { createLocalized } from '../support/factories';
import { installUpdate, launchOutdoors, moveTo, openTrail } from '../support/outdoorSteps';
import type { Phone } from '../support/phone';
import { pressButton, pressTab, restartApp } from '../support/renderApp';
import { createPlaceAt, createTrail, createTrailContent } from '../support/trailFactories';
import { createFixAt, toLatLon } from '../support/walkSimulation';

const CONTENT = createTrailContent({
  trails: [
    createTrail({ placeIds: ['Chapel', 'Tower'] }),
    createTrail({
      id: 'return',
      name: createLocalized({ en: 'Bridge Return' }),
      segmentIds: ['AB', 'AB'],
    }),
  ],
  places: [createPlaceAt('Chapel', [10, 300]), createPlaceAt('Tower', [400, 1210])],
});

async function startWalk(trailName?: string): Promise<Phone> {
  const phone = await launchOutdoors({ content: CONTENT });
  await openTrail(trailName);
  await pressButton('Start');
  return phone;
}

async function walk500M(): Promise<Phone> {
  const phone = await startWalk();
  await moveTo(phone, [0, 0], [0, 500]);
  return phone;
}

const leaveTrail = (phone: Phone) => moveTo(phone, [80, 500], [80, 500], [80, 500]);

describe('progress', () => {
  it('shows the remaining distance and time', async () => {
    await walk500M();

    expect(screen.getByLabelText('1.5 km to go')).toBeOnTheScreen();
    expect(screen.getByLabelText('30 min left')).toBeOnTheScreen();
  });

  it('shows the full length until the walker reaches the trail', async () => {
    const phone = await startWalk();

    await moveTo(phone, [-400, 700]);

    expect(screen.getByLabelText('2.0 km to go')).toBeOnTheScreen();
  });

  it('names the next stop that lies ahead', async () => {
    await walk500M();

    expect(await screen.findByText('Next: Tower')).toBeOnTheScreen();
  });

  it('colours only the part ahead', async () => {
    const { services } = await walk500M();

    const [expectedLat, expectedLon] = toLatLon([0, 500]);
    expect(services.map.getFeatures('course')[0].geometry).toHaveProperty('coordinates.0', [
      expectedLon,
      expect.closeTo(expectedLat, 5),
    ]);
  });

  it('measures towards the start after reversing', async () => {
    await walk500M();

    await pressButton('Reverse direction');

    expect(screen.getByLabelText('500 m to go')).toBeOnTheScreen();
  });

  it('does not finish a round trip that is reversed at its start', async () => {
    const phone = await startWalk('Bridge Return');
    await moveTo(phone, [0, 5]);

    await pressButton('Reverse direction');
    await moveTo(phone, [0, 10]);

    expect(screen.getByLabelText('2.4 km to go')).toBeOnTheScreen();
  });

  it('reverses for a walker who begins at the far end', async () => {
    const phone = await startWalk();

    await moveTo(phone, [800, 1200], [500, 1200]);

    expect(screen.getByLabelText('1.7 km to go')).toBeOnTheScreen();
  });

  it('finishes at the end of the trail', async () => {
    const phone = await walk500M();

    await moveTo(phone, [0, 1200], [795, 1200]);

    expect(screen.getByRole('heading', { name: 'You made it!' })).toBeOnTheScreen();
  });
});

describe('the off-trail warning', () => {
  it('says how far and which way the trail is', async () => {
    await leaveTrail(await walk500M());

    expect(screen.getByText('It is 80 m to the west')).toBeOnTheScreen();
  });

  it('vibrates once', async () => {
    const phone = await walk500M();

    await leaveTrail(phone);
    await moveTo(phone, [90, 500], [100, 500]);

    expect(phone.services.device.vibrationCount).toBe(1);
  });

  it('disappears back on the trail', async () => {
    const phone = await walk500M();
    await leaveTrail(phone);

    await moveTo(phone, [10, 500]);

    expect(screen.queryByText('You are off the trail')).not.toBeOnTheScreen();
  });

  it('appears on another screen too', async () => {
    const phone = await walk500M();
    await pressButton('Back');

    await leaveTrail(phone);

    expect(screen.getByText('You are off the trail')).toBeOnTheScreen();
  });
});

describe('the position', () => {
  it('is awaited before the first fix', async () => {
    await startWalk();

    expect(screen.getByText('Waiting for your position')).toBeOnTheScreen();
  });

  it('is reported as weak for an inaccurate fix', async () => {
    const { services } = await walk500M();

    await act(async () => services.location.emitFix(createFixAt([0, 500], 100)));

    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  });

  it('pauses tracking when the permission is revoked', async () => {
    const { services } = await walk500M();
    services.location.setPermission('denied');

    await resumeApp();

    expect(screen.getByText('Tracking is paused')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  const getLastCamera = ({ services }: Phone) => services.map.cameraMoves.at(-1);
  const createCameraAt = (northM: number) => ({ center: toLatLon([0, northM]).reverse() });

  async function panAndMoveOn(phone: Phone) {
    await act(async () => phone.services.map.getProps().onUserMove?.());
    await moveTo(phone, [0, 600]);
  }

  it('follows the walker until they pan', async () => {
    const phone = await walk500M();

    await panAndMoveOn(phone);

    expect(getLastCamera(phone)).toMatchObject(createCameraAt(500));
  });

  it('follows again on request', async () => {
    const phone = await walk500M();
    await panAndMoveOn(phone);

    await pressButton('Follow my position');

    expect(getLastCamera(phone)).toMatchObject(createCameraAt(600));
  });
});

describe('the lifetime of a walk', () => {
  it('keeps the screen awake only in active mode', async () => {
    const { services } = await walk500M();
    expect(services.device.isKeptAwake).toBe(true);

    await pressButton('Back');

    expect(services.device.isKeptAwake).toBe(false);
  });

  it('continues while another screen is open', async () => {
    const phone = await walk500M();
    await pressButton('Back');

    await moveTo(phone, [0, 1000]);
    await pressButton('Continue walk');

    expect(screen.getByLabelText('1.0 km to go')).toBeOnTheScreen();
  });

  it('resumes on the way back after a restart', async () => {
    const phone = await startWalk('Bridge Return');
    await moveTo(phone, [0, 0], [0, 600], [0, 1200], [0, 700]);

    await restartApp(phone);
    await moveTo(phone, [0, 690]);
    await pressTab('Trails');
    await pressButton(/Continue walk/);

    expect(screen.getByLabelText('690 m to go')).toBeOnTheScreen();
  });

  it('keeps its course when an update removes the trail', async () => {
    const { server } = await walk500M();
    server.publishVersion({});

    await installUpdate();
    await pressButton('Back');

    expect(screen.getByLabelText('1.5 km to go')).toBeOnTheScreen();
  });

  it('is offered on Trails after an update removes the last trail', async () => {
    const { server } = await walk500M();
    server.publishVersion({});
    await installUpdate();

    await act(async () => openTab('Trails'));
    await screen.findByText('No trails yet');

    expect(screen.getByRole('button', { name: /Continue walk/ })).toBeOnTheScreen();
  });

  it('does not resume after it was ended', async () => {
    const phone = await walk500M();
    await pressButton('End walk');
    await pressButton('Yes, end it');

    await restartApp(phone);
    await openTrail();

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('asks before another walk replaces it', async () => {
    await walk500M();
    await pressButton('Back');
    await pressButton('Back');
    await pressButton(/^Bridge Return/);

    await pressButton('Start');

    expect(screen.getByText('This ends your walk “Cave Path”.')).toBeOnTheScreen();
  });

  it('continues when its progress cannot be stored', async () => {
    const phone = await startWalk();
    jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await moveTo(phone, [0, 500]);

    expect(screen.getByLabelText('1.5 km to go')).toBeOnTheScreen();
  });
});
