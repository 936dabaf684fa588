import {expect, type Locator, type Page, type Request} from '@playwright/test';
import type {ParseKeys} from 'i18next';

import {i18n} from '@/i18n';
import type {Language, resources} from '@/i18n/resources';

type Namespace = keyof typeof resources.en;
export type TextKey = {
  [Name in Namespace]: `${Name}:${ParseKeys<Name>}`;
}[Namespace];
/** A translation key, or a pattern for text that comes from the data. */
export type Label = TextKey | RegExp;
type Role = Parameters<Page['getByRole']>[0];

const QUIET_PERIOD_MS = 350;
const MAX_SETTLE_MS = 5000;

/** Operates the app in either language, by the translation keys of its labels. */
export class Driver {
  private readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
    // A navigation drops requests without an event.
    page.on('load', () => this.pendingRequests.clear());
  }

  /** Searches the topmost sheet, if one is open. */
  async find(label: Label, role: Role = 'button'): Promise<Locator> {
    const sheet = this.page.getByRole('dialog').last();
    const scope = (await sheet.isVisible()) ? sheet : this.page;
    return scope.getByRole(role, {name: this.createPattern(label)}).first();
  }

  async press(label: Label, role: Role = 'button'): Promise<void> {
    await (await this.find(label, role)).click();
  }

  async fill(label: Label, text: string): Promise<void> {
    await (await this.find(label, 'textbox')).fill(text);
  }

  /** Closes every sheet, screen and enlarged panel, discards typed text, and leaves Fly mode. */
  async returnToRoot(): Promise<void> {
    for (const label of [
      'common:discard.confirm',
      'common:close',
      'common:back',
      'profile:shrink',
    ] as const) {
      const button = await this.find(label);
      if (await button.isVisible()) {
        await button.click();
        await this.waitUntilSettled();
        return this.returnToRoot();
      }
    }
    if (await (await this.find('fly:nearest.title')).isVisible()) {
      await this.press('map:mode.PLAN', 'radio');
    }
  }

  async waitUntilLoaded(): Promise<void> {
    await expect(await this.find('common:loading', 'progressbar')).toBeHidden();
  }

  async waitUntilSettled(): Promise<void> {
    await this.waitUntilDomIsQuiet();
    if (this.pendingRequests.size > 0) {
      await expect.poll(() => this.pendingRequests.size).toBe(0);
      await this.waitUntilDomIsQuiet();
    }
  }

  /** Gives up after `MAX_SETTLE_MS`, because Fly mode never stops changing. */
  private async waitUntilDomIsQuiet(): Promise<void> {
    await this.page.evaluate(
      async ([quietPeriodMs, maxSettleMs]) => {
        const deadlineMs = Date.now() + maxSettleMs;
        let hasChanged = true;
        const observer = new MutationObserver(() => (hasChanged = true));
        observer.observe(document, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        while (hasChanged && Date.now() < deadlineMs) {
          hasChanged = false;
          await new Promise(resolve => setTimeout(resolve, quietPeriodMs));
          await new Promise(resolve => requestAnimationFrame(resolve));
        }
        observer.disconnect();
      },
      [QUIET_PERIOD_MS, MAX_SETTLE_MS],
    );
  }

  /** Matches names that start with the translation; a placeholder matches any text. */
  private createPattern(label: Label): RegExp {
    if (label instanceof RegExp) {
      return label;
    }
    const [namespace, key] = label.split(':');
    const template: string = i18n.getResource(this.language, namespace, key);
    const parts = template
      .split(/{{\w+}}/)
      .map(part => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
    return new RegExp(`^${parts.join('.*')}`);
  }
}
