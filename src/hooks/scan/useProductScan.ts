import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { EnteredCode } from '../../components/scan/ScannerView';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getProductByCode, searchByCover } from '../../services/api/scan.service';
import { hasErrorCode } from '../../services/core/apiError';
import { useDevice } from '../../services/device/DeviceProvider';
import type { LocalFile } from '../../services/device/fileStore';
import type { ProductSummary } from '../../types/catalog';
import { useOpenProduct } from '../catalog/useOpenProduct';

export type ScanInput = { code: EnteredCode; photo?: undefined } | { photo: LocalFile; code?: undefined };

export interface ProductScan {
  /** Undefined while the camera is scanning. */
  input: ScanInput | undefined;
  /** The ranked products for a photo. An empty array is no match. */
  candidates: ProductSummary[] | undefined;
  error: Error | null;
  lookUp: (input: ScanInput) => void;
  resumeScanning: () => void;
}

/** Looks up a code or a photo. An exact code opens Product detail, and a code that no product has opens Search. */
export function useProductScan(): ProductScan {
  const { files, haptics } = useDevice();
  const navigation = useAppNavigation();
  const openProduct = useOpenProduct();
  // The mutation reports its state a tick later, which would leave the scanner running for another frame.
  const [input, setInput] = useState<ScanInput>();
  const mutation = useMutation({
    mutationFn: async ({ code, photo }: ScanInput) => {
      if (code) {
        return { isExact: true, products: [await getProductByCode(code.value, code.symbology)] };
      }
      const { matchType, items } = await searchByCover(files, photo);
      return { isExact: matchType === 'barcode' && items.length === 1, products: items };
    },
  });

  function resumeScanning(): void {
    mutation.reset();
    setInput(undefined);
  }

  function lookUp(nextInput: ScanInput): void {
    setInput(nextInput);
    mutation.mutate(nextInput, {
      onSuccess: ({ isExact, products: [product] }) => {
        if (isExact && product) {
          openProduct(product);
          resumeScanning();
        }
      },
      onError: error => {
        if (nextInput.code && hasErrorCode(error, 'not_found')) {
          navigation.push('Search', { query: nextInput.code.value });
          resumeScanning();
        } else {
          haptics.triggerFeedback('error');
        }
      },
    });
  }

  return { input, candidates: mutation.data?.products, error: mutation.error, lookUp, resumeScanning };
}
