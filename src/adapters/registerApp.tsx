import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { App } from '../App';
import type { Services } from '../services/services';
import { FONT_ASSETS } from './fonts';

export function registerApp(services: Services): void {
  // The splash screen stays until the first view is rendered.
  function RootComponent(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    return areFontsLoaded || fontError ? <App services={services} /> : null;
  }

  registerRootComponent(RootComponent);
}
