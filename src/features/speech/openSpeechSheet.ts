import { router } from 'expo-router';

/** The sheet previews voices with `idiomId`, or with a sample sentence without it. */
export function openSpeechSheet(idiomId?: string): void {
  router.navigate({ pathname: '/sheets/speech', params: idiomId ? { idiomId } : {} });
}
