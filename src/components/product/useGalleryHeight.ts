import { useWindowDimensions } from 'react-native';

const MAX_HEIGHT_FRACTION = 0.3;

export function useGalleryHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height * MAX_HEIGHT_FRACTION);
}
