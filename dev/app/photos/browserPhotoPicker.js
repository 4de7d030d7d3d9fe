export { photoPicker as browserPhotoPicker } from '../../../src/platform/photoPicker.js';
