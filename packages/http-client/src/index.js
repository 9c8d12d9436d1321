export { ApiError } from './apiError.js';
