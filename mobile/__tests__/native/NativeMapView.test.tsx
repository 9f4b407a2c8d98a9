import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativeMapView } from '../../src/native/NativeMapView';

const mockSetStop = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useImperativeHandle } = require('react');
  const createComponent = (testID, handle) =>
    function MapComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => handle);
      return createElement('View', { ...props, testID });
    };
  return {
    Map: createComponent('map'),
    Images: createComponent('images'),
    Camera: createComponent('camera', { setStop: stop => mockSetStop(stop) }),
    GeoJSONSource: createComponent('source', { getClusterExpansionZoom: async () => 15 }),
  };
});

function renderMap(props = {}) {
  const ref = createRef();
  const overlay = { id: 'pins', data: {}, layers: [], cluster: { radius: 40, maxZoom: 15 } };
  render(<NativeMapView ref={ref} overlays={[overlay]} images={{}} {...props} />);
  return ref;
}

const loadStyle = () => fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');

beforeEach(() => mockSetStop.mockClear());

it('defers a camera move until the map has loaded', () => {
  renderMap().current.moveCamera({ center: [15, 50] }, 300);
  expect(mockSetStop).not.toHaveBeenCalled();

  loadStyle();

  expect(mockSetStop).toHaveBeenCalledWith(expect.objectContaining({ center: [15, 50] }));
});

it('zooms into a pressed cluster', async () => {
  const cluster = {
    properties: { cluster: true },
    geometry: { type: 'Point', coordinates: [15, 50] },
  };
  renderMap();
  loadStyle();

  fireEvent.press(screen.getByTestId('source'), {
    stopPropagation: jest.fn(),
    nativeEvent: { features: [cluster] },
  });

  await waitFor(() => expect(mockSetStop.mock.lastCall[0]).toMatchObject({ zoom: 15 }));
});

it('does not report its own camera move as a user move', () => {
  const onUserMove = jest.fn();
  renderMap({ onUserMove });

  fireEvent(screen.getByTestId('map'), 'regionWillChange', {
    nativeEvent: { userInteraction: false },
  });

  expect(onUserMove).not.toHaveBeenCalled();
});
