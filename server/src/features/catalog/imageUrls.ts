export const IMAGE_SIZES = ['tile', 'detail'] as const;

export type ImageSize = (typeof IMAGE_SIZES)[number];

export function getImageUrl(imageId: string, size: ImageSize): string {
  return `/images/${imageId}/${size}`;
}
