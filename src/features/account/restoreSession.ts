import type { Services } from '@/services/Services';

export async function restoreSession(_services: Services): Promise<void> {}
