import { isAxiosError } from 'axios';

import { getErrorCode, getErrorStatus } from '@/api/errors';

import type { MessageKey } from './translate';

const MESSAGE_KEYS_BY_CODE: Record<string, MessageKey> = {
  invalid_request: 'common.errors.refused',
  not_found: 'common.errors.notFound',
  rate_limited: 'common.errors.rateLimited',
};

/** Returns the message that explains a failed API call to the user. */
export function getErrorMessageKey(error: unknown): MessageKey {
  if (isAxiosError(error) && !error.response) return 'common.errors.unreachable';
  if ((getErrorStatus(error) ?? 0) >= 500) return 'common.errors.server';
  const code = getErrorCode(error);
  if (code === undefined) return 'common.errors.unexpectedResponse';
  return MESSAGE_KEYS_BY_CODE[code] ?? 'common.errors.refused';
}
