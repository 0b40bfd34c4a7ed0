import {
  errorResponseSchema,
  type ErrorCode,
} from '@reading-focus/domain/api/error';
import axios, { AxiosError, isAxiosError } from 'axios';
import type { z } from 'zod';
import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest<T> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: unknown;
  responseSchema: z.ZodType<T>;
  timeoutMs?: number;
}

export type SendRequest = <T>(
  request: ApiRequest<T>,
  accessToken?: string,
) => Promise<T>;

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return new ApiError('internal_error', String(error));
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('request_timeout', error.message);
  }
  if (!error.response) {
    return new ApiError('network_unreachable', error.message);
  }
  const body = errorResponseSchema.safeParse(error.response.data);
  if (body.success) {
    return new ApiError(
      body.data.error.code as ErrorCode,
      body.data.error.message,
    );
  }
  // A proxy or a captive portal answered, so even a 401 says nothing about the tokens.
  return new ApiError(
    error.response.status >= 500
      ? 'dependency_unavailable'
      : 'invalid_response',
    error.message,
  );
}

/** Returns a function that makes one attempt, validates the reply and rejects with an `ApiError`. */
export function createHttpTransport(baseUrl: string): SendRequest {
  const http = axios.create({
    baseURL: baseUrl,
    transitional: { clarifyTimeoutError: true },
  });

  return async (request, accessToken) => {
    const response = await http
      .request({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      })
      .catch(error => {
        throw convertToApiError(error);
      });
    const result = request.responseSchema.safeParse(
      response.status === 204 ? undefined : response.data,
    );
    if (!result.success) {
      throw new ApiError(
        'invalid_response',
        `Invalid response to ${request.method} ${request.path}: ${result.error.message}`,
      );
    }
    return result.data;
  };
}
