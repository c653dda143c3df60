import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenProduct } from '../../hooks/catalog/useOpenProduct';
import type { ProductScan } from '../../hooks/scan/useProductScan';
import { getErrorMessage } from '../../services/core/apiError';
import { ProductSummaryRow } from '../catalog/ProductSummaryRow';
import { Divider } from '../shared/Divider';
import { Icon } from '../shared/Icon';
import { Notice } from '../shared/Notice';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';
import { PanelHeading } from './PanelHeading';

export function ScanOutcome({ scan: { input, candidates, error } }: { scan: ProductScan }): ReactElement {
  const openProduct = useOpenProduct();
  const subject = input?.code ? `Code ${input.code.value}` : 'Search by photo';
  if (error) {
    return (
      <>
        <PanelHeading
          icon={input?.photo ? 'image-off-outline' : 'barcode-off'}
          tone="error"
          title="That didn't work"
          subtitle={subject}
        />
        <Notice tone="error" message={getErrorMessage(error)} />
      </>
    );
  }
  if (!candidates) {
    return (
      <>
        <PanelHeading icon="magnify" tone="brand" title="Finding your product…" subtitle={subject} />
        <SkeletonGroup>
          <Skeleton height={60} />
        </SkeletonGroup>
      </>
    );
  }
  if (candidates.length === 0) {
    return (
      <>
        <PanelHeading
          icon="image-search-outline"
          tone="warning"
          title="No match"
          subtitle="We may not carry this one."
        />
        <Notice tone="neutral" message="Show the front of the package, fill the frame and avoid glare." />
      </>
    );
  }
  return (
    <>
      <PanelHeading
        icon="check-bold"
        tone="success"
        title={candidates.length === 1 ? 'Is this it?' : 'Is it one of these?'}
        subtitle={candidates.length === 1 ? 'The closest match to your photo' : 'Closest match first'}
      />
      <View>
        {candidates.map((product, index) => (
          <View key={product.id}>
            {index > 0 && <Divider />}
            <ProductSummaryRow
              product={product}
              onPress={() => openProduct(product)}
              trailing={<Icon name="chevron-right" color="textSecondary" />}
            />
          </View>
        ))}
      </View>
    </>
  );
}
