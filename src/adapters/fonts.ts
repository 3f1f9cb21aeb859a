import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { FONT_FAMILIES } from '../domain/overlay/drawCommand';

export const FONT_ASSETS: Record<(typeof FONT_FAMILIES)[number], number> = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

/** Returns the font files in the order of `FONT_FAMILIES`. On a phone they are `file://` URIs. */
export async function loadFontUris(): Promise<string[]> {
  const assets = await Asset.loadAsync(FONT_FAMILIES.map((family) => FONT_ASSETS[family]));
  return assets.map((asset) => asset.localUri ?? asset.uri);
}
