export { deletePet } from './deletePet.js';
