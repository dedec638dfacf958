export function useSyncStatusLabel(): string {
  return '';
}
