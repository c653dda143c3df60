import { sizes } from '../../src/theme/spacing';
import { readNativeProp } from './nativeProps';

declare global {
  interface Window {
    /** Undefined on pages that the server renders. */
    listSmallTouchTargets?: typeof listSmallTouchTargets;
  }
}

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map(role => `[role="${role}"]`)].join(',');

/** Describes each displayed control that is under `sizes.touchTarget` in either dimension, `hitSlop` included. */
export function listSmallTouchTargets(): string[] {
  return [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap(control => {
      const hitSlop = Number(readNativeProp(control, 'hitSlop') ?? 0);
      const [width, height] = [control.offsetWidth + 2 * hitSlop, control.offsetHeight + 2 * hitSlop];
      const label = control.ariaLabel ?? control.textContent;
      return Math.min(width, height) < sizes.touchTarget ? [`${label}: ${width} x ${height}`] : [];
    });
}
