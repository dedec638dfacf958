export function useFavoriteDetailPrefetch(): void {}
