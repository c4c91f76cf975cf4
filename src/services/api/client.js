import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;
const STALL_TIMEOUT_MS = 30_000;

/**
 * A failed request. `kind` is "response" (with `status` and `body`),
 * "network", "timeout" or "canceled".
 */
export class ApiError extends Error {
  constructor(kind, { status = null, body = null, cause } = {}) {
    super(`Request failed: kind=${kind}, status=${status}`, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.body = body;
  }
}

const convertAxiosError = cause => {
  if (axios.isCancel(cause)) {
    return new ApiError('canceled', { cause });
  }
  if (cause.code === 'ETIMEDOUT') {
    return new ApiError('timeout', { cause });
  }
  if (!cause.response) {
    return new ApiError('network', { cause });
  }
  const { status, data: body } = cause.response;
  return new ApiError('response', { status, body, cause });
};

/** Returns the app's axios instance, which rejects only with `ApiError`. */
export const createApiClient = apiUrl => {
  const apiClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  apiClient.interceptors.response.use(undefined, error =>
    Promise.reject(convertAxiosError(error)),
  );
  return apiClient;
};

export const throwIfCanceled = signal => {
  if (signal?.aborted) {
    throw new ApiError('canceled');
  }
};

/**
 * Runs `transfer({ signal, onProgress })` and aborts it when no bytes move for
 * `stallTimeoutMs`. A slow transfer may take any time; a stalled one may not.
 */
export const runTransfer = async (
  transfer,
  { signal, onProgress, stallTimeoutMs = STALL_TIMEOUT_MS } = {},
) => {
  throwIfCanceled(signal);
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, stallTimeoutMs);
  let isSettled = false;
  signal?.addEventListener('abort', abort);
  try {
    return await transfer({
      signal: controller.signal,
      onProgress: (...progress) => {
        // Progress events are throttled, so one can follow the reply.
        if (!isSettled) {
          clearTimeout(timer);
          timer = setTimeout(abort, stallTimeoutMs);
          onProgress?.(...progress);
        }
      },
    });
  } catch (cause) {
    if (controller.signal.aborted) {
      throw new ApiError(signal?.aborted ? 'canceled' : 'timeout', { cause });
    }
    throw cause instanceof ApiError
      ? cause
      : new ApiError('network', { cause });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
};

/** Sends an axios `request` whose body or reply can be megabytes, as a transfer. */
export const sendLargeRequest = (apiClient, request, transferOptions) =>
  runTransfer(
    ({ signal, onProgress }) =>
      apiClient.request({
        ...request,
        timeout: 0,
        signal,
        onUploadProgress: onProgress,
        onDownloadProgress: onProgress,
      }),
    transferOptions,
  );
