import { type ReactElement, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { resolveFileUrl } from '../../services/core/fileUrl';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/spacing';
import { Icon } from './Icon';

interface ProductImageProps {
  /** An API path or an absolute URL. */
  url: string | null | undefined;
  /** The side of an outlined thumbnail. Without it the picture is a borderless square of its parent's width. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative, since a product's title is always beside it. A missing or failed picture shows a parcel. */
export function ProductImage({ url, size, style }: ProductImageProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        size === undefined ? styles.fluid : [styles.thumbnail, { width: size, height: size }],
        style,
      ]}
    >
      {url && url !== failedUrl ? (
        <Image
          key={url}
          source={{ uri: resolveFileUrl(url) }}
          resizeMode="contain"
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      ) : (
        <Icon name="package-variant-closed" size={size === undefined ? 48 : size / 2} color="outlineLight" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surface },
  fluid: { width: '100%', aspectRatio: 1 },
  thumbnail: { padding: 2, borderWidth: 1, borderColor: colors.divider, borderRadius: radii.control },
  image: { width: '100%', height: '100%' },
});
