import { test as base } from '@playwright/test';
import { launchPhone, Phone } from './phone';

export { expect } from '@playwright/test';

/** Each phone is a separate browser profile. */
export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await use(await launchPhone(page));
    base.expect(errors).toEqual([]);
  },
  secondPhone: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await launchPhone(await context.newPage()));
    await context.close();
  },
});
