import { HttpError, NotFoundError, ValidationError } from '../httpError.js';

const CODES_BY_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.statusCode in CODES_BY_STATUS) {
    return new HttpError(error.statusCode, CODES_BY_STATUS[error.statusCode], error.message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) return new ValidationError(error.message);
  return new HttpError(500, 'server_error', 'The server failed to process the request');
}

export function handleError(error, request, reply) {
  const { statusCode, headers, code, message } = convertToHttpError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  reply.code(statusCode).headers(headers).type('application/json').send({ code, message });
}

/** No hook runs for a URL that cannot be routed, so nothing else closes a refused upgrade. */
export function handleRoutingError(error, request, reply) {
  reply.header('connection', 'close');
  reply.raw.once('finish', () => request.socket.destroySoon());
  handleError(error, request, reply);
}

export function handleUnknownRoute(request) {
  throw new NotFoundError('Route', `${request.method} ${request.url}`);
}
