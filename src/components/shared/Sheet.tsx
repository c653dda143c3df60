import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect, useState } from 'react';
import { motion } from '../../theme/motion';
import { Overlay } from './OverlayProvider';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A modal bottom sheet. Its children mount when it opens, so a draft inside it starts fresh each time. */
export function Sheet(props: SheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { isOpen, onClose } = props;
  const exitingProps = useExitingProps(props);

  // The sheet is drawn above the navigator, so it would otherwise cover the next screen.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  const visibleProps = isOpen ? props : exitingProps;
  if (!visibleProps) {
    return null;
  }
  return (
    <Overlay isActive={isOpen}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...visibleProps} isOpen={isOpen} />
        </NavigationRouteContext>
      </NavigationContext>
    </Overlay>
  );
}

/** Keeps the last open props for the exit animation, because callers often clear the sheet's subject to close it. */
function useExitingProps(props: SheetProps): SheetProps | null {
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  if (props.isOpen && props !== lastOpenProps) {
    setLastOpenProps(props);
  }
  const isExiting = !props.isOpen && lastOpenProps !== null;
  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timer = setTimeout(() => setLastOpenProps(null), motion.longDurationMs);
    return () => clearTimeout(timer);
  }, [isExiting]);
  return lastOpenProps;
}
