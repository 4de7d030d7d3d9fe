export { submitReview } from './submitReview.js';
