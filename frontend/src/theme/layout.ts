export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
};

export const radius = { card: 20, button: 16, input: 14, round: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Keeps lines readable on a tablet or an unfolded phone. */
export const MAX_CONTENT_WIDTH = 560;
