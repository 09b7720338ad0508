import { ApiError } from './apiError.ts';

export function createFieldError(path: string, value: string | number, reason: string): ApiError {
  return new ApiError('invalid_input', `Invalid ${path} ${value}: ${reason}`, { path, reason });
}
