import { isAxiosError } from 'axios';

import { zErrorResponse } from './generated/zod.gen';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the API's stable error code, or undefined when the answer did not come from the API. */
export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError(error)
    ? zErrorResponse.safeParse(error.response?.data).data?.code
    : undefined;
}

/** True when the API rejected the request itself. A captive portal's 403 page is no refusal. */
export function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  const isFinal = status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
  return isFinal && getErrorCode(error) !== undefined;
}
