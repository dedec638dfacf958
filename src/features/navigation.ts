// The routes that take parameters and are opened from more than one feature.
import { router } from 'expo-router';

/** `source` is recorded with the learn event; it defaults to `detail`. */
export function openIdiom(id: string, source?: 'card' | 'park'): void {
  router.push({ pathname: '/idiom/[id]', params: source ? { id, source } : { id } });
}

export function openStory(id: string): void {
  router.push({ pathname: '/story/[id]', params: { id } });
}

export function openSharePreview(id: string): void {
  router.navigate({ pathname: '/share/[id]', params: { id } });
}

export function openStoryMenu(storyId: string): void {
  router.navigate({ pathname: '/sheets/story-menu', params: { storyId } });
}

export function openReportSheet(subject: { storyId: string } | { idiomId: string }): void {
  router.navigate({ pathname: '/sheets/report', params: subject });
}
