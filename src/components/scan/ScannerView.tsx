import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCameraAccess } from '../../hooks/scan/useCameraAccess';
import { useDistinctScans } from '../../hooks/scan/useDistinctScans';
import type { CameraHandle, Symbology } from '../../services/device/camera';
import { useDevice } from '../../services/device/DeviceProvider';
import { colors } from '../../theme/colors';
import { Button } from '../shared/Button';
import type { StateAction } from '../shared/EmptyState';
import { IconButton } from '../shared/IconButton';
import { Screen } from '../shared/Screen';
import { ScrollContent } from '../shared/ScrollContent';
import { TopBar } from '../shared/TopBar';
import { useIsNarrowLayout } from '../shared/useIsNarrowLayout';
import { CameraAccessState } from './CameraAccessState';
import { ManualCodeSheet } from './ManualCodeSheet';
import { ScannerPanel } from './ScannerPanel';
import { Viewfinder, type ScannerStatus } from './Viewfinder';

/** A typed code has no symbology. */
export interface EnteredCode {
  value: string;
  symbology?: Symbology;
}

interface ScannerViewProps {
  title: string;
  /** One sentence that tells the user why the camera is needed. */
  purpose: string;
  hint?: string;
  manualEntryHint: string;
  onCode: (code: EnteredCode) => void;
  /** Only `scanning` reads codes. Returning to it, or to this screen, accepts an earlier code again. */
  status: ScannerStatus;
  /** The content of the bottom panel. */
  children?: ReactNode;
  /** Pinned below `children`. While scanning, it follows the manual entry button. */
  footer?: ReactNode;
  /** Frames a cover instead of a barcode. No codes are read, and `manualAction` replaces manual entry. */
  photoMode?: { cameraRef: Ref<CameraHandle>; shutter: ReactNode; manualAction: StateAction; photoUri?: string };
}

/** A whole screen: the camera with its permission states, torch and manual entry, above a panel for the result. */
export function ScannerView(props: ScannerViewProps): ReactElement {
  const { title, purpose, hint, manualEntryHint, onCode, status, children, footer, photoMode } = props;
  const { CameraView } = useDevice().camera;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const isScanning = status === 'scanning';
  const handleFrame = useDistinctScans(isScanning && isFocused && !isTyping && !photoMode, onCode);

  const hasCamera = access.status === 'granted';
  const isDark = hasCamera || access.status === 'checking';
  // On a small phone or with large text, a result needs the viewfinder's room.
  const isPanelExpanded = (useIsNarrowLayout() && status === 'matched') || (!isDark && !isScanning);
  const typeAction: StateAction = { label: 'Enter a code', icon: 'keyboard-outline', onPress: () => setIsTyping(true) };
  const panelFooter = (
    <>
      {isScanning && hasCamera && (photoMode?.shutter ?? <Button variant="secondary" {...typeAction} />)}
      {footer}
    </>
  );

  return (
    <Screen
      isEdgeToEdge
      background={isDark ? 'surfaceInverse' : 'page'}
      statusBarStyle={isDark ? 'light-content' : 'dark-content'}
    >
      {hasCamera && (
        <CameraView
          ref={photoMode?.cameraRef}
          isActive={isFocused && !photoMode?.photoUri}
          isTorchOn={isTorchOn}
          onCodeScanned={handleFrame}
          onUnavailable={access.markUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[{ paddingTop: insets.top }, isDark && styles.topScrim]}>
        <TopBar
          title={title}
          titleColor={isDark ? 'textInverse' : undefined}
          leading={<IconButton icon="close" label="Close scanner" onPress={() => navigation.goBack()} />}
          actions={hasCamera && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" enabled={!isTyping} style={styles.body}>
        {isDark && !isPanelExpanded && (
          <Viewfinder
            shape={photoMode ? 'cover' : 'barcode'}
            status={status}
            photoUri={photoMode?.photoUri}
            hint={hint}
          />
        )}
        {!isDark && isScanning && (
          <ScrollContent>
            <CameraAccessState access={access} purpose={purpose} manualAction={photoMode?.manualAction ?? typeAction} />
          </ScrollContent>
        )}
        {(hasCamera || !isScanning || !!children || !!footer) && (
          <ScannerPanel isExpanded={isPanelExpanded} footer={panelFooter}>
            {children}
          </ScannerPanel>
        )}
      </KeyboardAvoidingView>
      <ManualCodeSheet
        isOpen={isTyping}
        hint={manualEntryHint}
        onClose={() => setIsTyping(false)}
        onSubmit={value => onCode({ value })}
      />
    </Screen>
  );
}

function TorchButton({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  return (
    <IconButton
      icon="flashlight"
      variant={isOn ? 'filled' : 'raised'}
      label={isOn ? 'Turn flashlight off' : 'Turn flashlight on'}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the title legible over a bright camera image.
  topScrim: { backgroundColor: colors.scrim },
  body: { flex: 1 },
});
