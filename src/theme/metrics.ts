export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { input: 12, button: 14, card: 18, featureCard: 22, sheet: 24, pill: 999 };

/** Heights are minimums, so that large text fits. */
export const sizes = {
  touchTarget: 44,
  button: 52,
  input: 58,
  inputContent: 54,
  iconCircle: 40,
  row: 64,
};

export const TRANSITION_MS = 200;
