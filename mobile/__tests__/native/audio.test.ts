import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setImmediate } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';

import { createAudioService } from '../../src/native/audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const TRACK = { uri: 'file:///story.m4a', title: 'The siege', artist: 'Okolo' };
const PLAYER_METHODS =
  `addListener removeAllListeners play pause remove release seekTo setPlaybackRate
  setActiveForLockScreen clearLockScreenControls`.split(/\s+/);

function setUpAudio() {
  const player = Object.fromEntries(PLAYER_METHODS.map(name => [name, jest.fn()]));
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const audio = createAudioService();
  const states = [];
  audio.onStatus(status => states.push(status.state));
  const emitStatus = status =>
    player.addListener.mock.lastCall[1]({ isLoaded: true, playing: false, ...status });
  return { audio, player, states, emitStatus };
}

it('plays in the background and in silent mode, with exclusive audio focus', () => {
  setUpAudio();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

it('puts the track on the lock screen', () => {
  const { audio, player } = setUpAudio();

  audio.playTrack(TRACK);

  expect(player.setActiveForLockScreen.mock.lastCall[1]).toMatchObject({ title: 'The siege' });
});

it.each([
  ['failed', { error: 'Source error' }],
  ['ended', { didJustFinish: true }],
])('stays %s when a plain status follows', (expected, status) => {
  const { audio, states, emitStatus } = setUpAudio();
  audio.playTrack(TRACK);

  emitStatus(status);
  emitStatus({});

  expect(states).toEqual([expected, expected]);
});

it('reports a pause that the system caused', () => {
  const { audio, states, emitStatus } = setUpAudio();
  audio.playTrack(TRACK);

  emitStatus({ playing: true });
  emitStatus({ playing: false });

  expect(states).toEqual(['playing', 'paused']);
});

it('stays paused when the audio session cannot be activated', () => {
  const { audio, player, states } = setUpAudio();
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  audio.playTrack(TRACK);

  expect(states).toEqual(['paused']);
});

it('resumes only after a pending seek has completed', async () => {
  const { audio, player } = setUpAudio();
  const calls = [];
  audio.playTrack(TRACK);
  player.seekTo.mockImplementation(() => setImmediate().then(() => calls.push('seekCompleted')));
  player.play.mockImplementation(() => calls.push('play'));

  audio.seekTo(30);
  audio.resume();
  await setImmediate();

  expect(calls).toEqual(['seekCompleted', 'play']);
});

it('pauses when headphones are unplugged on Android', () => {
  const { audio, player } = setUpAudio();
  audio.playTrack(TRACK);

  DeviceEventEmitter.emit('audioBecomingNoisy');

  expect(player.pause).toHaveBeenCalledTimes(1);
});

it('releases the previous player when another track starts', () => {
  const { audio, player } = setUpAudio();
  audio.playTrack(TRACK);

  audio.playTrack(TRACK);

  expect(player.release).toHaveBeenCalledTimes(1);
});
