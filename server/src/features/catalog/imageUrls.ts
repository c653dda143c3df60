export function getImageUrl(imageId: string, size: 'tile' | 'detail'): string {
  return `/images/${imageId}/${size}`;
}
