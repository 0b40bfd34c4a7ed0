import { startPreview } from './preview';

/** Starts a preview, unless `PREVIEW_URL` names a running one. Playwright calls the result as teardown. */
export default async function setUpPreview() {
  if (!process.env.PREVIEW_URL) {
    const preview = await startPreview();
    process.env.PREVIEW_URL = preview.url;
    return preview.close;
  }
}
