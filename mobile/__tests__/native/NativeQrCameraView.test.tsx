import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraDevice } from 'react-native-vision-camera';

import { NativeQrCameraView } from '../../src/native/NativeQrCameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

it('reports an error when no rear camera appears', () => {
  jest.useFakeTimers();
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  const onError = jest.fn();
  render(<NativeQrCameraView isActive onError={onError} />);

  jest.runOnlyPendingTimers();

  expect(onError).toHaveBeenCalledTimes(1);
});

it.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s sets the torch mode %s', (hasTorch, expected) => {
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch });
  render(<NativeQrCameraView isActive isTorchOn />);

  fireEvent(screen.root, 'started');

  expect(screen.root.props.torchMode).toBe(expected);
});
