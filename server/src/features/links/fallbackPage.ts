import { BRAND_COLORS, LOGO } from '../../brand.js';
import type { Config } from '../../config.js';
import { renderBrandedPage } from '../notifications/renderBrandedPage.js';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="108" height="108" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
  <rect width="100%" height="100%" rx="${LOGO.cornerRadius}" fill="${BRAND_COLORS.brand}"/>
  <path d="${LOGO.path}" stroke="${BRAND_COLORS.surface}" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round"/>
</svg>`;

let logoPng: Buffer | undefined;

/** Mail clients do not display SVG. */
export async function renderLogo(): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  logoPng ??= await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  return logoPng;
}

/** The page only repeats the link. It uses no token, so a mail scanner that fetches it changes nothing. */
export function renderFallbackPage(config: Config, pathSegments: string[], token: string | undefined): string {
  const query = token ? `?${new URLSearchParams({ token })}` : '';
  return renderBrandedPage(config, {
    title: 'Continue in the app',
    body: 'This link opens in Tallycrate, the purchasing app for your business.',
    button: {
      label: 'Open Tallycrate',
      url: `tallycrate://app/${pathSegments.map(encodeURIComponent).join('/')}${query}`,
    },
    footnote:
      'On a computer? Open this link on your phone. New to Tallycrate? Install the app, then tap the link again.',
  });
}
