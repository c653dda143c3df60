import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

/** `fraction` is from 0 to 1. */
export function UploadProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <>
      <AppText variant="footnote" color="textSecondary" isTabular>
        {label}… {Math.round(100 * fraction)}%
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </>
  );
}
