/** Lengths are in dp. */
export const INSETS = {text: 20, control: 16} as const;

export const RADII = {card: 20, field: 16, button: 12, tag: 6} as const;

export const SIZES = {header: 60, tabBar: 60, touchTarget: 48, chip: 38, icon: 24} as const;

export const MOTION_DURATION_MS = 200;
