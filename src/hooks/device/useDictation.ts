import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { DEVICE_QUERY_KEY } from '../../services/core/queryClient';
import { useDevice } from '../../services/device/DeviceProvider';
import type { DictationSession } from '../../services/device/dictation';
import { showToast } from '../../store/toast.store';
import { usePermission } from './usePermission';

interface DictationControls {
  isListening: boolean;
  partialText: string;
  startListening: () => Promise<void>;
  /** Ends the recording and reports the recognized text. */
  stopListening: () => void;
  cancelListening: () => void;
}

/** False when the microphone is denied or the device has no recognizer. The mic button is then hidden. */
export function useCanDictate(): boolean {
  const { dictation } = useDevice();
  const { status } = usePermission('microphone');
  const { data: hasRecognizer = false } = useQuery({
    queryKey: [...DEVICE_QUERY_KEY, 'dictation'],
    queryFn: () => dictation.checkAvailability(),
  });
  return hasRecognizer && status !== undefined && status !== 'denied';
}

/** Asks for the microphone on first use, and stops recording when the screen loses focus. */
export function useDictation(onText: (text: string) => void): DictationControls {
  const { dictation, permissions } = useDevice();
  const sessionRef = useRef<DictationSession | null>(null);
  // Null while no session runs.
  const [partialText, setPartialText] = useState<string | null>(null);

  const cancelListening = useCallback(() => {
    sessionRef.current?.cancel();
    sessionRef.current = null;
    setPartialText(null);
  }, []);
  useFocusEffect(useCallback(() => cancelListening, [cancelListening]));

  function endSession(): void {
    sessionRef.current = null;
    setPartialText(null);
  }

  async function startListening(): Promise<void> {
    if ((await permissions.requestPermission('microphone')) !== 'granted') {
      showToast('The microphone is off. You can type instead.', {
        tone: 'neutral',
        action: { label: 'Open Settings', onPress: () => void permissions.openSettings() },
      });
      return;
    }
    sessionRef.current?.cancel();
    setPartialText('');
    sessionRef.current = dictation.startSession({
      onPartialText: setPartialText,
      onFinalText: text => {
        endSession();
        if (text.trim() === '') {
          showToast("We didn't catch that. Try again, or type it.", { tone: 'neutral' });
        } else {
          onText(text.trim());
        }
      },
      onError: () => {
        endSession();
        showToast("Voice input didn't work. Try again, or type it.", { tone: 'error' });
      },
    });
  }

  return {
    isListening: partialText !== null,
    partialText: partialText ?? '',
    startListening,
    stopListening: () => sessionRef.current?.stop(),
    cancelListening,
  };
}
