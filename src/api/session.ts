import { create } from 'zustand';

export interface Session {
  userId: string;
  displayName: string;
  sessionToken: string;
}

/** Null for a guest, and for an account whose session has expired. */
export const useSession = create<{ session: Session | null }>(() => ({ session: null }));
