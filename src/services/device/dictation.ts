export interface DictationListener {
  onPartialText: (text: string) => void;
  /** Ends the session. `text` is empty if no speech was recognized. */
  onFinalText: (text: string) => void;
  /** Ends the session. */
  onError: (error: Error) => void;
}

export interface DictationSession {
  /** Stops recording; `onFinalText` follows. */
  stop: () => void;
  /** Stops recording; no callback follows. */
  cancel: () => void;
}

export interface Dictation {
  checkAvailability: () => Promise<boolean>;
  /** Requires the microphone permission. The session also ends by itself after a silence. */
  startSession: (listener: DictationListener) => DictationSession;
}
