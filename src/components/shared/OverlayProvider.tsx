import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Toast } from './Toast';

interface OverlayEntry {
  content: ReactNode;
  /** False during the exit animation, when the layers below are already interactive. */
  isActive: boolean;
}

interface OverlayRegistry {
  setEntry: (id: string, entry: OverlayEntry) => void;
  removeEntry: (id: string) => void;
}

const OverlayContext = createContext<OverlayRegistry | null>(null);

/**
 * Draws sheets and toasts above the navigator, and hides all but the top layer from screen readers.
 * React Native's Modal is not used: iOS cannot present one while another closes, and it would cover the toast.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState(new Map<string, OverlayEntry>());
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setEntry: (id, entry) => setEntries(current => new Map(current).set(id, entry)),
      removeEntry: id => setEntries(current => new Map([...current].filter(([entryId]) => entryId !== id))),
    }),
    [],
  );
  const topId = [...entries].filter(([, entry]) => entry.isActive).pop()?.[0];
  return (
    <OverlayContext value={registry}>
      <View style={styles.base} collapsable={false} aria-hidden={topId !== undefined}>
        {children}
      </View>
      {[...entries].map(([id, entry]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={id !== topId}
          style={[StyleSheet.absoluteFill, !entry.isActive && styles.inactive]}
        >
          {entry.content}
        </View>
      ))}
      <Toast />
    </OverlayContext>
  );
}

/** Renders `children` in the provider's layer. */
export function Overlay({ children, isActive }: { children: ReactNode; isActive: boolean }): null {
  const id = useId();
  const registry = useContext(OverlayContext);
  if (!registry) {
    throw new Error('Overlay must be rendered inside OverlayProvider');
  }
  // A layout effect updates the layer in the same frame, which controlled text inputs require.
  useLayoutEffect(() => registry.setEntry(id, { content: children, isActive }), [registry, id, children, isActive]);
  useLayoutEffect(() => () => registry.removeEntry(id), [registry, id]);
  return null;
}

const styles = StyleSheet.create({
  base: { flex: 1 },
  inactive: { pointerEvents: 'none' },
});
