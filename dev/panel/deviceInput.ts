import type { Symbology } from '../../src/services/device/camera';
import type { FakeDevice } from '../fakes/fakeDevice';

const WORD_INTERVAL_MS = 250;

const SYMBOLOGIES_BY_DIGIT_COUNT: Record<number, Symbology> = { 8: 'ean-8', 12: 'upc-a', 13: 'ean-13', 14: 'itf' };

export function scanCode({ camera }: FakeDevice, value: string): void {
  if (!camera.isScanning()) {
    throw new Error('Open a scanner in the app first.');
  }
  const symbology = (/^\d+$/.test(value) && SYMBOLOGIES_BY_DIGIT_COUNT[value.length]) || 'code-128';
  camera.scanCode({ value, symbology });
}

/** Reports `text` one word at a time, as a recognizer does. */
export async function speakText({ dictation }: FakeDevice, text: string): Promise<void> {
  if (!dictation.isListening()) {
    throw new Error('Tap a microphone in the app first.');
  }
  const words = text.split(' ');
  for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
    dictation.speakPartialText(words.slice(0, wordCount).join(' '));
    await new Promise(resolve => setTimeout(resolve, WORD_INTERVAL_MS));
  }
  dictation.speakText(text);
}

/** An empty `text` simulates a device without a position. */
export function setLocation({ location }: FakeDevice, text: string): void {
  if (text === '') {
    location.setCoordinates(null);
    return;
  }
  const [lat = NaN, lng = NaN] = text.split(',').map(Number.parseFloat);
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new Error('Enter a latitude and a longitude, such as 30.26, -97.74.');
  }
  location.setCoordinates({ lat, lng });
}
