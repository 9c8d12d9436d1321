export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 20, xl: 24, xxl: 32 };

export const radii = { control: 12, card: 18, round: 999 };

export const iconSizes = { small: 20, medium: 24, large: 40 };

export const MIN_CONTROL_SIZE_POINTS = 48;
export const OUTLINE_WIDTH_POINTS = 2;
export const CARD_SHADOW = '0 1px 4px rgba(62, 31, 0, 0.1)';
