import { getErrorCode } from '@/api/errors';
import { type Session, useSession } from '@/api/session';
import { translateMessage } from '@/i18n/translate';
import { getOwnerId } from '@/storage/owner';
import { getSyncState, updateSyncState } from '@/storage/syncStates';
import { showToast } from '@/ui/toast';

import { openSignedOutSheet } from './accountNavigation';

/** Returns the session if it belongs to the owner whose records are in memory. */
export function findOwnerSession(): Session | undefined {
  const { session } = useSession.getState();
  return session?.userId === getOwnerId() ? session : undefined;
}

export function requireOwnerSession(): Session {
  const session = findOwnerSession();
  if (!session) throw new Error(`owner ${getOwnerId()} has no session`);
  return session;
}

function isCurrentSession(session: Session): boolean {
  return findOwnerSession()?.sessionToken === session.sessionToken;
}

function assertCurrentSession(session: Session): void {
  if (!isCurrentSession(session)) throw new Error(`the session of ${session.userId} has ended`);
}

/** A proxy's or captive portal's 401 has no error code, and says nothing about the session. */
export function isSessionError(error: unknown): boolean {
  return isRevocationError(error) || getErrorCode(error) === 'session_expired';
}

export function isRevocationError(error: unknown): boolean {
  return getErrorCode(error) === 'unauthorized';
}

/** Clears `session` and says so. The account stays the owner of the records on screen. */
export function expireSession(session: Session, error?: unknown): void {
  if (!isCurrentSession(session)) return;
  useSession.setState({ session: null });
  // A deletion revokes the session, so only a revocation confirms one whose answer was lost.
  const isDeletionPending = isRevocationError(error) && getSyncState()?.isDeletionPending;
  updateSyncState({ tokenId: null, isDeletionPending });
  const reason = isDeletionPending ? 'deleted' : 'expired';
  showToast({
    kind: 'warning',
    message: translateMessage(`account.${reason}.title`),
    action: { label: translateMessage(`account.${reason}.action`), onPress: openSignedOutSheet },
  });
}

/**
 * Sends a request with the token of `session`, and rejects if that session ends before the answer.
 * Store the answer only inside `applyResponse`: after any `await`, the owner can be another.
 */
export async function sendAuthorizedRequest<Response, Result>(
  session: Session,
  sendRequest: (auth: string) => Promise<Response>,
  applyResponse: (response: Response) => Result,
): Promise<Result> {
  assertCurrentSession(session);
  const response = await sendRequest(session.sessionToken).catch((error: unknown) => {
    if (isSessionError(error)) expireSession(session, error);
    throw error;
  });
  assertCurrentSession(session);
  return applyResponse(response);
}

/** An empty response has no body to validate, and a captive portal answers 200 to anything. */
export function assertNoContent({ status }: { status: number }): void {
  if (status !== 204) throw new Error(`expected status 204, got ${status}`);
}
