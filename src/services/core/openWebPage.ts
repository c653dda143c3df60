import { Linking } from 'react-native';
import { showToast } from '../../store/toast.store';

/** Opens `url` in the system browser. Never rejects: a failure is shown as a toast. */
export async function openWebPage(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast("That page couldn't be opened.", { tone: 'error' });
  }
}
