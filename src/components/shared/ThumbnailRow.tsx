import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/spacing';
import { AppText } from './AppText';
import { ProductImage } from './ProductImage';

interface ThumbnailRowProps {
  urls: readonly (string | null)[];
  /** The number of products, when `urls` holds only the first few. */
  totalCount?: number;
  /** The most squares to draw, including the "+N" square. */
  maxCount?: number;
  size?: number;
}

export function ThumbnailRow({
  urls,
  totalCount = urls.length,
  maxCount = 3,
  size = 46,
}: ThumbnailRowProps): ReactElement {
  const visibleUrls = urls.slice(0, totalCount > maxCount ? maxCount - 1 : maxCount);
  const hiddenCount = totalCount - visibleUrls.length;
  return (
    <View aria-hidden style={styles.row}>
      {visibleUrls.map((url, index) => (
        <ProductImage key={index} url={url} size={size} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.overflow, { width: size, height: size }]}>
          <AppText variant="footnote" weight="semiBold" color="neutral" allowFontScaling={false}>
            +{hiddenCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
});
