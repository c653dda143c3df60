export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 } as const;

export const radii = { badge: 8, control: 10, notice: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, input: 50, tabBar: 62 } as const;
