import { stat } from '@dr.pogodin/react-native-fs';
import type { LocalFile } from '../services/device/fileStore';

const FILE_SCHEME = 'file://';

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

export async function readLocalFile(path: string, name: string, mimeType: string): Promise<LocalFile> {
  const { size } = await stat(path);
  return { uri: FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/'), name, mimeType, sizeBytes: size };
}
