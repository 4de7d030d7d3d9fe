export const clampValue = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));
