import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** Drives the preview as a user would, and the simulated phone through the dev panel. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  getControl(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getControl('button', name);
  }

  getField(name: Name): Locator {
    return this.getControl('textbox', name);
  }

  /** Leaves out drawn covers and the screens under the current one. */
  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async tapButtons(...names: Name[]): Promise<void> {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async tapTab(name: Name): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async fillFields(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) {
      await this.getField(name).fill(value);
    }
  }

  /** Sets dev panel controls, such as `{ Online: 'false' }`. */
  async setDevice(values: Record<string, string>): Promise<void> {
    await this.tapButtons('Dev panel');
    for (const [name, value] of Object.entries(values)) {
      await this.getControl('radiogroup', name)
        .getByRole('radio', { name: value })
        .click();
    }
    await this.tapButtons('Close dev panel');
  }

  async advanceClock(
    ...steps: ('+1 min' | '+10 min' | '+1 hour' | '+1 day')[]
  ): Promise<void> {
    await this.tapButtons('Dev panel', ...steps, 'Close dev panel');
  }
}

/** Opens a fresh install at 9 am yesterday, so that no test crosses midnight or runs ahead of the server. */
export async function launchPhone(page: Page): Promise<Phone> {
  const startTime = await page.evaluate(() => new Date().setHours(9 - 24, 0));
  await page.clock.install({ time: startTime });
  await page.goto('/');
  return new Phone(page);
}
