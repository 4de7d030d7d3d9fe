/** Darker than any of the app's colors, so that the simulated phone is not taken for a part of the app. */
export const shellColors = { background: '#202124', surface: '#3C4043' };
