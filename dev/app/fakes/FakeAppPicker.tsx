import type {
  AppCategory,
  InstalledApp,
} from '@reading-focus/domain/blockRules';
import type { ReactElement } from 'react';
import { InstalledAppPicker } from '../../../frontend/src/screens/blocking/picker/InstalledAppPicker';
import type { AppPickerProps } from '../../../frontend/src/services/device/appBlocker';

// Hermes and browsers have this global, but React Native's types omit it.
declare function btoa(text: string): string;

function createSampleApp(
  label: string,
  packageName: string,
  category: AppCategory | null,
  color: string,
): InstalledApp {
  const icon = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 34 34">
    <rect width="34" height="34" rx="10" fill="${color}"/>
    <text x="17" y="23" text-anchor="middle" font-family="sans-serif" font-size="17" font-weight="bold" fill="#FFF">${label.charAt(0)}</text>
  </svg>`;
  return {
    label,
    packageName,
    category,
    iconUri: `data:image/svg+xml;base64,${btoa(icon)}`,
  };
}

export const SAMPLE_APPS = [
  createSampleApp('Authenticator', 'sample.authenticator', null, '#3B6FD4'),
  createSampleApp('BBC News', 'sample.bbc', 'news', '#B80000'),
  createSampleApp('Candy Crush', 'sample.candycrush', 'game', '#D9730D'),
  createSampleApp('Chess', 'sample.chess', 'game', '#5D8A3A'),
  createSampleApp('Chrome', 'sample.chrome', null, '#2B7DE9'),
  createSampleApp('Facebook', 'sample.facebook', 'social', '#1862D6'),
  createSampleApp('Gmail', 'sample.gmail', 'productivity', '#D1453B'),
  createSampleApp('Instagram', 'sample.instagram', 'social', '#C13584'),
  createSampleApp('Kindle', 'sample.kindle', 'news', '#24557A'),
  createSampleApp('Libby', 'sample.libby', null, '#7A2E4D'),
  createSampleApp('Maps', 'sample.maps', 'maps', '#1E8E4E'),
  createSampleApp('Netflix', 'sample.netflix', 'video', '#B20710'),
  createSampleApp('Photos', 'sample.photos', 'image', '#C98A00'),
  createSampleApp('Reddit', 'sample.reddit', 'social', '#E04A10'),
  createSampleApp('Revolut', 'sample.revolut', null, '#4A4FD1'),
  createSampleApp('Spotify', 'sample.spotify', 'audio', '#169C46'),
  createSampleApp('TikTok', 'sample.tiktok', 'social', '#45454F'),
  createSampleApp('WhatsApp', 'sample.whatsapp', 'social', '#1A9E5A'),
  createSampleApp('YouTube', 'sample.youtube', 'video', '#D92121'),
];

async function loadSampleApps(): Promise<InstalledApp[]> {
  return SAMPLE_APPS;
}

export function FakeAppPicker(props: AppPickerProps): ReactElement {
  return <InstalledAppPicker {...props} loadInstalledApps={loadSampleApps} />;
}
