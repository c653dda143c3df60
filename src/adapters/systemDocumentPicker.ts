import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../services/device/pickers';
import { convertUriToPath, readLocalFile } from './localFile';

async function openPicker(): Promise<DocumentPickerResponse | null> {
  // `types.images` would admit HEIC, which the server cannot decode.
  const imageTypes = Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png'];
  try {
    const [document] = await pick({ type: [types.pdf, ...imageTypes] });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createSystemDocumentPicker(): DocumentPicker {
  return {
    pickDocument: async () => {
      const document = await openPicker();
      if (!document) {
        return null;
      }
      const name = document.name ?? 'document';
      // The picked URI is temporary, and may expire before the user submits the form.
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName: name }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy failed: name=${name} copyError=${copy.copyError}`);
      }
      return readLocalFile(convertUriToPath(copy.localUri), name, document.type ?? 'application/octet-stream');
    },
  };
}
