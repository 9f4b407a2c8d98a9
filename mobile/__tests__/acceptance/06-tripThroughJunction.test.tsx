import { screen } from '@testing-library/react-native';

import { planTripBetween } from '../support/outdoorSteps';
import { renderApp } from '../support/renderApp';
import { createTrailContent } from '../support/trailFactories';

describe('acceptance check 6: a trip between junctions that connect only through a third', () => {
  beforeEach(async () => {
    await renderApp({ content: createTrailContent() });
    await planTripBetween('Abbey', 'Cave');
  });

  it('lists all three junctions', () => {
    expect(screen.getByText('Abbey – Bridge – Cave')).toBeOnTheScreen();
  });

  it('is as long as its segments of 1,200 m and 800 m', () => {
    expect(screen.getByLabelText('2.0 km Length')).toBeOnTheScreen();
  });
});
