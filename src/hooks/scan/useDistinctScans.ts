import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ScannedCode } from '../../services/device/camera';
import { useDevice } from '../../services/device/DeviceProvider';

type ScanListener = (code: ScannedCode) => void;

/**
 * Returns a per-frame listener that passes each code to `onCode` once, or undefined while `isEnabled` is false.
 * Enabling it again accepts the earlier codes again.
 */
export function useDistinctScans(isEnabled: boolean, onCode: ScanListener): ScanListener | undefined {
  const { haptics } = useDevice();
  const reportedValues = useRef(new Set<string>());
  const [reportCount, setReportCount] = useState(0);
  // Null from a report until the next commit, so that a second code in the same frame cannot precede the caller's pause.
  const activeListener = useRef<ScanListener | null>(null);

  useLayoutEffect(() => {
    activeListener.current = isEnabled ? onCode : null;
  }, [isEnabled, onCode, reportCount]);

  useEffect(() => {
    reportedValues.current.clear();
  }, [isEnabled]);

  const handleFrame = useCallback(
    (code: ScannedCode): void => {
      const listener = activeListener.current;
      if (!listener || reportedValues.current.has(code.value)) {
        return;
      }
      activeListener.current = null;
      reportedValues.current.add(code.value);
      setReportCount(count => count + 1);
      haptics.triggerFeedback('success');
      listener(code);
    },
    [haptics],
  );

  return isEnabled ? handleFrame : undefined;
}
