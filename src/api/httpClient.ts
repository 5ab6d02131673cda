import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { t } from 'i18next';

import { getAuthSession, setAuthSession } from '@/store/auth.store';

import { ApiError, UNREACHABLE_CODE } from './errors';
import type { ErrorBody } from './generated';

const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_COUNT = 3;
const RETRY_DELAY_FACTOR_MS = 150;

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onDownloadProgress' | 'responseType'
> {
  idempotencyKey?: string;
  stepUpToken?: string;
}

const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });

// A write is safe to retry too, because each attempt carries the same Idempotency-Key.
axiosRetry(client, {
  retries: RETRY_COUNT,
  shouldResetTimeout: true,
  retryCondition: (error) =>
    error.code !== 'ERR_CANCELED' && (error.response?.status ?? 500) >= 500,
  retryDelay: (retryCount, error) => exponentialDelay(retryCount, error, RETRY_DELAY_FACTOR_MS),
});

export function setApiUrl(apiUrl: string): void {
  client.defaults.baseURL = apiUrl;
}

export function buildApiUrl(path: string): string {
  return client.getUri({ url: path });
}

/** Sends every request of the generated client. Rejects with an ApiError. */
export async function sendRequest<ResponseBody>(
  config: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<ResponseBody> {
  const { idempotencyKey, stepUpToken, ...axiosOptions } = options ?? {};
  const sessionToken = getAuthSession()?.sessionToken;
  const headers = {
    ...config.headers,
    Authorization: sessionToken && `Bearer ${sessionToken}`,
    'Idempotency-Key': idempotencyKey,
    'X-Step-Up-Token': stepUpToken,
  };
  try {
    const response = await client.request<ResponseBody>({ ...config, ...axiosOptions, headers });
    return response.data;
  } catch (error) {
    if (isCancel(error)) {
      throw error;
    }
    const apiError = toApiError(error);
    // A late 401 for an earlier session must not end the current one.
    if (apiError.status === 401 && sessionToken === getAuthSession()?.sessionToken) {
      setAuthSession(null);
    }
    throw apiError;
  }
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<ErrorBody | undefined>(error) ? error.response : undefined;
  // A 4xx without the API's error body comes from a proxy or a captive portal.
  if (response?.data?.code && response.status < 500) {
    return new ApiError(response.data, response.status);
  }
  return new ApiError(
    { code: UNREACHABLE_CODE, reason: t('errors.unreachable') },
    response?.status,
  );
}
