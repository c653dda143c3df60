import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createVoiceKitDictation, SILENCE_TIMEOUT_MS, SPEECH_START_TIMEOUT_MS } from './voiceKitDictation';

// The library's JavaScript runs; only its native modules are replaced.
jest.mock('react-native-voicekit', () => {
  Object.assign(jest.requireActual('react-native').NativeModules, {
    VoiceKit: { startListening: jest.fn(), stopListening: jest.fn() },
    VoiceKitEventEmitter: { addListener: jest.fn(), removeListeners: jest.fn() },
  });
  return jest.requireActual('react-native-voicekit');
});

function startSession() {
  const listener = { onPartialText: jest.fn(), onFinalText: jest.fn(), onError: jest.fn() };
  return { listener, session: createVoiceKitDictation().startSession(listener) };
}

function emitPartialText(text: string) {
  DeviceEventEmitter.emit('RNVoiceKit.partial-result', text);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('reports partial text', () => {
  const { listener } = startSession();

  emitPartialText('legal');

  expect(listener.onPartialText).toHaveBeenCalledWith('legal');
});

test('ends with the latest text after a silence', () => {
  const { listener } = startSession();
  emitPartialText('legal');
  emitPartialText('legal pads');

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

  expect(listener.onFinalText.mock.calls).toEqual([['legal pads']]);
});

test('ends with empty text when nobody speaks', () => {
  const { listener } = startSession();

  jest.advanceTimersByTime(SPEECH_START_TIMEOUT_MS);

  expect(listener.onFinalText).toHaveBeenCalledWith('');
});

test('releases the microphone once when stopped twice', () => {
  const { session } = startSession();

  session.stop();
  session.stop();

  expect(NativeModules.VoiceKit.stopListening).toHaveBeenCalledTimes(1);
});

test('reports no text after a cancel', () => {
  const { listener, session } = startSession();
  emitPartialText('legal');

  session.cancel();
  jest.runAllTimers();

  expect(listener.onFinalText).not.toHaveBeenCalled();
});

test('reports a recognizer error', () => {
  const { listener } = startSession();

  DeviceEventEmitter.emit('RNVoiceKit.error', { code: 'ERR_UNKNOWN', message: 'Network error occurred' });

  expect(listener.onError).toHaveBeenCalledWith(expect.objectContaining({ message: 'Network error occurred' }));
});

test('keeps the recognized text when an error follows it', () => {
  const { listener } = startSession();
  emitPartialText('legal pads');

  DeviceEventEmitter.emit('RNVoiceKit.error', { code: 'ERR_UNKNOWN', message: 'Network error occurred' });

  expect(listener.onFinalText).toHaveBeenCalledWith('legal pads');
});
