import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Query functions also read the disk cache, so they must run while offline.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
    },
  },
});
