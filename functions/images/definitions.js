export { deleteUnusedImages } from './deleteUnusedImages.js';
export { serveImage } from './serveImage.js';
export { uploadImage } from './uploadImage.js';
