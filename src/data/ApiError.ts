/** No reply, a timeout, or a reply from something other than the API, such as a Wi-Fi login page. */
export const UNREACHABLE = 'unreachable';

/** Every failed request rejects with this. It holds no token or request body. */
export class ApiError extends Error {
  constructor(
    readonly errorCode: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.errorCode : undefined;
}

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? (error.status ?? 0) : 0;
  // 401 is cured by signing in, and 408 is an upload that the network cut.
  return status >= 400 && status < 500 && status !== 401 && status !== 408;
}
