/** The look of e-mails, web pages and PDFs. */
export const BRAND_COLORS = {
  brand: '#D63C00',
  text: '#16181D',
  secondary: '#5B6472',
  tint: '#F6F7F9',
  surface: '#FFFFFF',
  divider: '#E6E9EE',
} as const;

/** White tally marks on a rounded square. */
export const LOGO = {
  size: 64,
  cornerRadius: 18,
  path: 'M19 18v28M27.7 18v28M36.3 18v28M45 18v28M13 41 51 23',
  strokeWidth: 4.5,
} as const;
