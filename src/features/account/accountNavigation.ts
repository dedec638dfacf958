import { router } from 'expo-router';

export function openSignInSheet(): void {
  router.navigate('/sheets/sign-in');
}

export function openNicknameSheet(): void {
  router.navigate('/sheets/nickname');
}
