import { create } from 'zustand';

type StorageProblemKind = 'readFailed' | 'writeFailed';

/** The problem that the user has not been told about yet. */
export const useStorageProblem = create<{ kind: StorageProblemKind | null }>(() => ({
  kind: null,
}));

export function reportStorageProblem(kind: StorageProblemKind): void {
  useStorageProblem.setState({ kind });
}

export function clearStorageProblem(): void {
  useStorageProblem.setState({ kind: null });
}
