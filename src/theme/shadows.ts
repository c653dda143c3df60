export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(22, 24, 29, 0.04), 0 2px 10px rgba(22, 24, 29, 0.04)' },
  control: { boxShadow: '0 1px 2px rgba(22, 24, 29, 0.08), 0 2px 8px rgba(22, 24, 29, 0.08)' },
  floating: { boxShadow: '0 2px 6px rgba(22, 24, 29, 0.1), 0 8px 24px rgba(22, 24, 29, 0.16)' },
  footer: { boxShadow: '0 -4px 16px rgba(22, 24, 29, 0.07)' },
  brand: { boxShadow: '0 4px 10px rgba(214, 60, 0, 0.22)' },
} as const;
