import { MS_PER_SECOND } from '@nosenote/domain';

/** An expected failure, which the error handler sends as `{ code, message }`. */
export class HttpError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.name = 'HttpError';
    this.statusCode = statusCode;
    this.code = code;
    this.headers = {};
  }
}

export class NotFoundError extends HttpError {
  constructor(resourceName, id) {
    super(404, 'not_found', `${resourceName} ${id} does not exist`);
  }
}

export class ValidationError extends HttpError {
  constructor(message) {
    super(400, 'validation_failed', message);
  }
}

export class RateLimitError extends HttpError {
  constructor(message, retryAfterMs) {
    super(429, 'too_many_requests', message);
    this.headers = { 'retry-after': Math.max(1, Math.ceil(retryAfterMs / MS_PER_SECOND)) };
  }
}

export class DeviceMovedError extends HttpError {
  constructor(movedAt) {
    super(401, 'device_moved', `The study moved to another device at ${movedAt.toISOString()}`);
  }
}

export class PhotoNotFoundError extends HttpError {
  constructor(photoKey) {
    super(422, 'photo_not_found', `photoKey ${photoKey} is not a photo of this participant`);
  }
}
