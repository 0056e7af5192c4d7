export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { input: 5, card: 8, dialog: 10 } as const;

/** Touch targets are sized for gloves. */
export const sizes = { touchTarget: 56, largeTouchTarget: 72, icon: 24, largeIcon: 28 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const overlayShadow = '0 2px 4px rgba(0, 0, 0, 0.3)';
