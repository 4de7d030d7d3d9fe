/** The position and the camera move together, in this time. */
export const MOVE_DURATION_MS = 800;

export const LINE_WIDTHS = { route: 5, casing: 9, gap: 3 };
/** Dash and space lengths of a gap, in line widths. */
export const GAP_DASHES = [2, 2];
/** The opacity of the part of a route that a replay has not reached. */
export const BACKDROP_OPACITY = 0.25;
export const ACCURACY_OPACITY = { fill: 0.14, stroke: 0.35 };
