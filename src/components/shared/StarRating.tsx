import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/spacing';
import { formatCount } from '../../utils/text';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(starValue: number, rating: number): IconName {
  if (rating >= starValue - 0.25) {
    return 'star';
  }
  return rating >= starValue - 0.75 ? 'star-half-full' : 'star-outline';
}

export function StarRating({ rating, size = 16 }: { rating: number; size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${Number(rating.toFixed(1))} out of 5 stars`} style={styles.row}>
      {STAR_VALUES.map(starValue => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} size={size} color="brand" />
      ))}
    </View>
  );
}

export function StarRatingInput({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {STAR_VALUES.map(starValue => (
        <AppPressable
          key={starValue}
          role="radio"
          aria-checked={starValue === value}
          aria-label={formatCount(starValue, 'star')}
          onPress={() => onChange(starValue)}
          style={styles.target}
        >
          <Icon name={getStarIcon(starValue, value)} size={38} color={starValue <= value ? 'brand' : 'outline'} />
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { width: sizes.button, height: sizes.button, alignItems: 'center', justifyContent: 'center' },
});
