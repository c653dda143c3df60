import type { Dictation, DictationListener } from '../../src/services/device/dictation';

export interface FakeDictation extends Dictation {
  isListening: () => boolean;
  /** Reports partial text and keeps the session open. */
  speakPartialText: (text: string) => void;
  /** Reports final text, which ends the session. */
  speakText: (text: string) => void;
  failSession: () => void;
  setAvailable: (isAvailable: boolean) => void;
}

export function createFakeDictation(): FakeDictation {
  let activeListener: DictationListener | null = null;
  let partialText = '';
  let isRecognizerAvailable = true;

  function endSession(): DictationListener | null {
    const listener = activeListener;
    activeListener = null;
    return listener;
  }

  return {
    checkAvailability: async () => isRecognizerAvailable,
    startSession: listener => {
      activeListener = listener;
      partialText = '';
      return {
        stop: () => {
          if (activeListener === listener) {
            endSession()?.onFinalText(partialText);
          }
        },
        cancel: () => {
          if (activeListener === listener) {
            endSession();
          }
        },
      };
    },
    isListening: () => activeListener !== null,
    speakPartialText: text => {
      partialText = text;
      activeListener?.onPartialText(text);
    },
    speakText: text => endSession()?.onFinalText(text),
    failSession: () => endSession()?.onError(new Error('Speech recognition failed: simulated error')),
    setAvailable: isAvailable => {
      isRecognizerAvailable = isAvailable;
    },
  };
}
