import type { ComponentType } from 'react';

export interface InterstitialProps {
  onClose: () => void;
  onUpgrade: () => void;
}

export interface Ads {
  /** Resolves with a full-screen view once an ad is ready. It may reject or never settle. */
  loadInterstitial(): Promise<{ View: ComponentType<InterstitialProps> }>;
}
