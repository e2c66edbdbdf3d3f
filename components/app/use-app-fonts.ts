import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular';
import { NotoSansMalayalam_500Medium } from '@expo-google-fonts/noto-sans-malayalam/500Medium';
import { NotoSansMalayalam_600SemiBold } from '@expo-google-fonts/noto-sans-malayalam/600SemiBold';
import { NotoSansMalayalam_700Bold } from '@expo-google-fonts/noto-sans-malayalam/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/lib/theme/tokens';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: NotoSansMalayalam_400Regular,
  [FONT_FAMILIES.medium]: NotoSansMalayalam_500Medium,
  [FONT_FAMILIES.semibold]: NotoSansMalayalam_600SemiBold,
  [FONT_FAMILIES.bold]: NotoSansMalayalam_700Bold,
};

/** Returns true once loading has ended. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  return areLoaded || error !== null;
}
