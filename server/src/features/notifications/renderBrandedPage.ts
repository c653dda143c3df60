import { BRAND_COLORS } from '../../brand.js';
import type { Config } from '../../config.js';
import { renderHtml, type Html } from '../../utils/html.js';

const FONT_FAMILY = 'Inter, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif';

interface BrandedPage {
  title: string;
  body: string;
  /** Markup between the body and the button. */
  details?: Html;
  button: { label: string; url: string };
  footnote?: string;
}

export function formatFooter(config: Config): string {
  return `${config.SELLER_NAME} · ${config.SELLER_ADDRESS}`;
}

/** The layout of e-mails and of the link fallback page. Mail clients need tables and inline styles. */
export function renderBrandedPage(config: Config, { title, body, details, button, footnote }: BrandedPage): string {
  const { brand, text, secondary, tint, surface, divider } = BRAND_COLORS;
  const smallText = `font-size:13px;line-height:19px;color:${secondary}`;
  const buttonStyle = `display:block;padding:16px;border-radius:14px;background:${brand};color:${surface};font-size:16px;font-weight:700;text-align:center;text-decoration:none`;
  const cardStyle = `padding:24px;border:1px solid ${divider};border-radius:16px;background:${surface}`;
  const tableStyle = `width:100%;max-width:520px;margin:0 auto;table-layout:fixed;font-family:${FONT_FAMILY};color:${text};overflow-wrap:break-word`;

  return renderHtml`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <title>${title}</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:${tint}">
    <table role="presentation" cellpadding="0" cellspacing="0" style="${tableStyle}">
      <tr><td style="padding-bottom:20px;font-size:22px;font-weight:700">
        <img src="${config.PUBLIC_BASE_URL}/brand/logo.png" alt="" width="36" height="36" style="margin-right:6px;vertical-align:middle">
        <span style="vertical-align:middle">Tallycrate</span>
      </td></tr>
      <tr><td style="${cardStyle}">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:30px">${title}</h1>
        <p style="margin:0 0 24px;font-size:16px;line-height:24px;white-space:pre-line">${body}</p>
        ${details}
        <a href="${button.url}" style="${buttonStyle}">${button.label}</a>
        ${footnote && renderHtml`<p style="margin:16px 0 0;${smallText}">${footnote}</p>`}
      </td></tr>
      <tr><td style="padding-top:20px;text-align:center;${smallText}">${formatFooter(config)}</td></tr>
    </table>
  </body>
</html>`.markup;
}
