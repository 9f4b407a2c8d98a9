import {
  createFixAt,
  createOutAndBack,
  parsePath,
  toLatLon,
  type PlanePoint,
} from '../../__tests__/support/walkSimulation';
import { sortStopsInWalkingOrder } from './trailStops';

function getStopOffsetsM(path: PlanePoint[], placePoints: string): number[] {
  const places = parsePath(placePoints).map(point => createFixAt(point));
  const stops = sortStopsInWalkingOrder(path.map(toLatLon), places);
  return stops.map(({ offsetM }) => Math.round(offsetM));
}

describe('sortStopsInWalkingOrder', () => {
  it('orders the stops by their distance along the trail', () => {
    expect(getStopOffsetsM(parsePath('0,0 1000,0'), '800,20 100,-40')).toEqual([100, 800]);
  });

  it('uses the outbound pass of an out-and-back', () => {
    expect(getStopOffsetsM(createOutAndBack(parsePath('0,0 1000,0')), '300,20')).toEqual([300]);
  });

  it('puts a stop at the trailhead of a loop at the start', () => {
    expect(getStopOffsetsM(parsePath('0,0 400,0 400,400 0,400 0,0'), '-5,10')).toEqual([0]);
  });

  it('uses a later pass that is clearly nearer', () => {
    expect(getStopOffsetsM(parsePath('0,0 400,0 400,100 0,100'), '100,90')).toEqual([800]);
  });
});
