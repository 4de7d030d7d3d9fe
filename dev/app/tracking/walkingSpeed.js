/** The simulated walker's speed. Browser tests import it in Node, where the simulator cannot load. */
export const WALKING_SPEED_MPS = 1.4;
