import { applyTransform } from './geometry.js';
import { samplePlane, splitChannels, type RgbImage } from './plane.js';

const VIEW_PIXELS = 384;
// A face that is turned 60 degrees away from the camera looks half as wide.
const STRETCH_RATIO = 2;

/**
 * Returns the center of `photo`, stretched along the direction `angle`, in radians, and compressed across it. This
 * undoes the foreshortening of a face that is seen at a slant, which the descriptors do not tolerate. Areas keep their
 * size, so scores stay comparable with those of `photo`.
 */
export function stretchCenter(photo: RgbImage, angle: number): RgbImage {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const stepAcross = Math.sqrt(STRETCH_RATIO);
  const stepAlong = 1 / stepAcross;
  const shear = (stepAlong - stepAcross) * cosine * sine;
  const viewToPhoto = {
    xx: stepAlong * cosine ** 2 + stepAcross * sine ** 2,
    xy: shear,
    dx: (photo.width - 1) / 2,
    yx: shear,
    yy: stepAlong * sine ** 2 + stepAcross * cosine ** 2,
    dy: (photo.height - 1) / 2,
  };
  const { red, green, blue } = splitChannels(photo);
  const center = (VIEW_PIXELS - 1) / 2;
  const pixels = new Uint8Array(3 * VIEW_PIXELS ** 2);
  for (let row = 0; row < VIEW_PIXELS; row++) {
    for (let column = 0; column < VIEW_PIXELS; column++) {
      const { x, y } = applyTransform(viewToPhoto, { x: column - center, y: row - center });
      const offset = 3 * (row * VIEW_PIXELS + column);
      pixels[offset] = 255 * samplePlane(red, x, y);
      pixels[offset + 1] = 255 * samplePlane(green, x, y);
      pixels[offset + 2] = 255 * samplePlane(blue, x, y);
    }
  }
  return { width: VIEW_PIXELS, height: VIEW_PIXELS, pixels };
}
