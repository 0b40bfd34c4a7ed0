import { PremiumInterstitial } from '../screens/premium/PremiumInterstitial';
import type { Ads } from '../services/device/ads';

/** Advertises the app's own subscription, so no ad network sees the user. */
export const premiumAds: Ads = {
  loadInterstitial: async () => ({ View: PremiumInterstitial }),
};
