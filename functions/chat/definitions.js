export { processMessage } from './processMessage.js';
