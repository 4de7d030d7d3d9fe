export { endWalk } from './endWalk.js';
export { getServerTime } from './getServerTime.js';
export { saveWalkNote } from './saveWalkNote.js';
export { startWalk } from './startWalk.js';
export { uploadLatePoints } from './uploadLatePoints.js';
