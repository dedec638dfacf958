import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { loadAsync } from 'expo-font';

import { fontFamily } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamily.heading]: Fredoka_600SemiBold,
    [fontFamily.body]: NunitoSans_400Regular,
    [fontFamily.bodyBold]: NunitoSans_700Bold,
    [fontFamily.kai]: require('../../assets/fonts/QuebaoKai.ttf'),
  });
}
