import { type FieldError, HTTP_STATUS_BY_ERROR_CODE } from '@bus/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { AppError, createValidationError } from '../errors';

const MAX_REPORTED_FIELD_COUNT = 20;

function listFieldErrors({ validation = [], validationContext = 'body' }: FastifyError): FieldError[] {
  return validation.slice(0, MAX_REPORTED_FIELD_COUNT).map((issue) => ({
    field: issue.instancePath.slice(1).replaceAll('/', '.') || validationContext,
    message: issue.message ?? 'is invalid',
  }));
}

function convertToAppError(error: FastifyError): AppError {
  if (error instanceof AppError) return error;
  if (error.validation) {
    const fields = listFieldErrors(error);
    const message = fields.map((fieldError) => `${fieldError.field}: ${fieldError.message}`).join('; ');
    return new AppError('VALIDATION_FAILED', message, { fields });
  }
  if (error.statusCode === 413) return new AppError('PAYLOAD_TOO_LARGE', 'The request body exceeds 1 MB');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createValidationError('request', error.message);
  }
  return new AppError('INTERNAL_ERROR', 'The request failed unexpectedly');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = convertToAppError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) request.log.error({ err: error, req: request }, 'Request failed');
  reply.code(status).send({ code, message, details });
}

export function handleUnknownEndpoint(request: FastifyRequest): never {
  throw new AppError('NOT_FOUND', `No ${request.method} endpoint matches the request path`);
}
