import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoControls } from '../../components/scan/PhotoControls';
import { ScannerView } from '../../components/scan/ScannerView';
import { ScanOutcome } from '../../components/scan/ScanOutcome';
import type { ScannerStatus } from '../../components/scan/Viewfinder';
import { Button } from '../../components/shared/Button';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { type ProductScan, useProductScan } from '../../hooks/scan/useProductScan';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode, isRefusal } from '../../services/core/apiError';
import type { CameraHandle } from '../../services/device/camera';
import { useDevice } from '../../services/device/DeviceProvider';
import { showToast } from '../../store/toast.store';

const MODE_OPTIONS = [
  { value: 'barcode', label: 'Barcode' },
  { value: 'cover', label: 'Cover photo' },
] as const;

const MODE_HINTS = { barcode: "Point at the product's barcode", cover: 'Fit the front of the package in the frame' };

export function ScanScreen(): ReactElement {
  const { photoPicker } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const [mode, setMode] = useState<keyof typeof MODE_HINTS>('barcode');
  const scan = useProductScan();
  const status = getScannerStatus(scan);

  async function searchWithPhoto(source: 'camera' | 'library'): Promise<void> {
    try {
      const photo =
        source === 'camera' ? await cameraRef.current?.takePhoto() : (await photoPicker.pickPhotos(source, 1))[0];
      if (photo) {
        scan.lookUp({ photo });
      }
    } catch {
      showToast("We couldn't get that photo. Please try again.", { tone: 'error' });
    }
  }

  const choosePhoto = (): void => void searchWithPhoto('library');
  const photoMode = {
    cameraRef,
    photoUri: scan.input?.photo?.uri,
    shutter: <PhotoControls onTakePhoto={() => void searchWithPhoto('camera')} onChoosePhoto={choosePhoto} />,
    manualAction: { label: 'Choose a photo', icon: 'image-outline', onPress: choosePhoto } as const,
  };

  return (
    <ScannerView
      title="Find a product"
      purpose="The camera finds a product from its barcode or its cover."
      hint={status === 'scanning' ? MODE_HINTS[mode] : undefined}
      manualEntryHint="The digits under the barcode, or a SKU."
      status={status}
      onCode={code => scan.lookUp({ code })}
      photoMode={mode === 'cover' ? photoMode : undefined}
      footer={status !== 'scanning' && <ScanActions scan={scan} />}
    >
      {status === 'scanning' ? (
        <>
          <OfflineBanner message="Reconnect to find a product." style={styles.banner} />
          <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
        </>
      ) : (
        <ScanOutcome scan={scan} />
      )}
    </ScannerView>
  );
}

function getScannerStatus({ input, candidates, error }: ProductScan): ScannerStatus {
  if (!input) {
    return 'scanning';
  }
  if (error || candidates?.length === 0) {
    return 'stopped';
  }
  return candidates ? 'matched' : 'busy';
}

function ScanActions({ scan }: { scan: ProductScan }): ReactElement {
  const navigation = useAppNavigation();
  const { input, candidates, error, lookUp, resumeScanning } = scan;
  if (!error && !candidates) {
    return <Button label="Cancel" variant="secondary" onPress={resumeScanning} />;
  }
  const resumeLabel = input?.photo ? 'Try another photo' : 'Scan again';
  const searchByName = (): void => navigation.push('Search');
  if (input && error && (!isRefusal(error) || hasErrorCode(error, 'cover_search_busy'))) {
    return (
      <>
        <Button label="Retry" icon="refresh" onPress={() => lookUp(input)} />
        <Button label={resumeLabel} variant="text" size="medium" onPress={resumeScanning} />
      </>
    );
  }
  return (
    <>
      <Button label={resumeLabel} variant={candidates?.length ? 'secondary' : 'primary'} onPress={resumeScanning} />
      {!candidates?.length && <Button label="Search by name" variant="text" size="medium" onPress={searchByName} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginBottom: 0 },
});
