import { VoiceErrorCode, VoiceEvent, VoiceKit, VoiceMode, type VoiceError } from 'react-native-voicekit';
import type { Dictation, DictationListener, DictationSession } from '../services/device/dictation';

// VoiceKit emits no event when it hears nothing, and on Android it can end without a result.
// A timer therefore ends every session.
export const SPEECH_START_TIMEOUT_MS = 8000;
export const SILENCE_TIMEOUT_MS = 1500;

function startSession(listener: DictationListener): DictationSession {
  let text = '';
  let isActive = true;
  let timer = setTimeout(stopSession, SPEECH_START_TIMEOUT_MS);

  function cancelSession(): void {
    if (!isActive) {
      return;
    }
    isActive = false;
    clearTimeout(timer);
    VoiceKit.removeListener(VoiceEvent.PartialResult, handlePartialText);
    VoiceKit.removeListener(VoiceEvent.Error, handleError);
    // A rejection means that the recognizer has already stopped.
    VoiceKit.stopListening().catch(() => undefined);
  }

  function stopSession(): void {
    if (isActive) {
      cancelSession();
      listener.onFinalText(text);
    }
  }

  function handlePartialText(partialText: string): void {
    text = partialText;
    clearTimeout(timer);
    timer = setTimeout(stopSession, SILENCE_TIMEOUT_MS);
    listener.onPartialText(text);
  }

  function handleError(error: VoiceError): void {
    // On Android, VoiceKit reports INVALID_STATE when the recognizer finds no match.
    if (text !== '' || error.code === VoiceErrorCode.INVALID_STATE) {
      stopSession();
    } else if (isActive) {
      cancelSession();
      listener.onError(error);
    }
  }

  VoiceKit.addListener(VoiceEvent.PartialResult, handlePartialText);
  VoiceKit.addListener(VoiceEvent.Error, handleError);
  VoiceKit.startListening({ mode: VoiceMode.Continuous }).catch(handleError);
  return { stop: stopSession, cancel: cancelSession };
}

export function createVoiceKitDictation(): Dictation {
  return { checkAvailability: () => VoiceKit.isAvailable(), startSession };
}
