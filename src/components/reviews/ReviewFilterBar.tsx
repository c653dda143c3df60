import type { ReactElement } from 'react';
import type { ReviewFilters } from '../../types/reviews';
import { formatCount } from '../../utils/text';
import { Chip } from '../shared/Chip';
import { ChipRow } from '../shared/ChipRow';

const STAR_FILTERS = [5, 4, 3, 2, 1];

interface ReviewFilterBarProps {
  filters: ReviewFilters;
  onChange: (filters: ReviewFilters) => void;
}

export function ReviewFilterBar({ filters, onChange }: ReviewFilterBarProps): ReactElement {
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        icon="camera-outline"
        label="With photos"
        isSelected={filters.withPhotos === true}
        onPress={() => onChange({ ...filters, withPhotos: filters.withPhotos ? undefined : true })}
      />
      {STAR_FILTERS.map(stars => (
        <Chip
          key={stars}
          role="checkbox"
          label={String(stars)}
          trailingIcon="star"
          accessibilityLabel={formatCount(stars, 'star')}
          isSelected={filters.stars === stars}
          onPress={() => onChange({ ...filters, stars: filters.stars === stars ? undefined : stars })}
        />
      ))}
    </ChipRow>
  );
}
