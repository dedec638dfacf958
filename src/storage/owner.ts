import { create } from 'zustand';

export const RECORDS_PREFIX = 'records/';
export const GUEST_ID_PREFIX = 'guest-';

/** Whose records are on screen: a guest's `userLocalId` or an account's `userId`. */
export const useOwner = create<{ ownerId: string }>(() => ({ ownerId: GUEST_ID_PREFIX }));

export function getOwnerId(): string {
  return useOwner.getState().ownerId;
}

export function isGuestId(ownerId: string): boolean {
  return ownerId.startsWith(GUEST_ID_PREFIX);
}

export function getOwnerPrefix(ownerId: string): string {
  return `${RECORDS_PREFIX}${ownerId}/`;
}
