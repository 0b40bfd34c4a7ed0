import { useEffect, useState, type ComponentType } from 'react';
import type { InterstitialProps } from '../services/device/ads';
import { selectIsPremium } from '../store/selectors';
import { useApp, useAppState } from './useApp';

/** Loads an ad for a free user in the background. Null until it is ready, so a slow or failed ad is skipped. */
export function useInterstitial(): {
  View: ComponentType<InterstitialProps>;
} | null {
  const { ads } = useApp().services;
  const isPremium = useAppState(selectIsPremium);
  const [interstitial, setInterstitial] = useState<{
    View: ComponentType<InterstitialProps>;
  } | null>(null);

  useEffect(() => {
    if (!isPremium) {
      ads.loadInterstitial().then(setInterstitial, () => {});
    }
  }, [ads, isPremium]);

  return isPremium ? null : interstitial;
}
