import { expect, type Locator, type Page } from '@playwright/test';
import type { Language } from '../../../../src/components/i18n/languages';
import { getMessages } from '../../../support/localeMessages';
import { AppDriver } from '../AppDriver';

export type InspectState = (stateName: string) => Promise<unknown>;

function escapePattern(text: string) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
}

/** Finds controls by locale key, so that the same steps work in every language. */
export class CatalogueDriver extends AppDriver {
  private readonly messages: Map<string, string>;

  constructor(
    page: Page,
    readonly language: Language,
    private readonly inspectState: InspectState,
  ) {
    super(page);
    this.messages = getMessages(language);
  }

  /** Matches each plural form of `key`. A placeholder that is not in `values` matches any text. */
  getPattern(key: string, values: Record<string, string> = {}) {
    const forms = ['', '_one', '_other'].flatMap((suffix) => this.messages.get(key + suffix) ?? []);
    if (forms.length === 0) throw new Error(`Locale ${this.language} has no key ${key}`);
    const sources = forms.map((form) =>
      form
        .split(/{{(\w+).*?}}/)
        .map((part, index) => (index % 2 === 0 ? part : values[part]))
        .map((text) => (text === undefined ? '.+' : escapePattern(text)))
        .join(''),
    );
    return new RegExp(`^(${sources.join('|')})$`);
  }

  /** Returns the last match, which is the one in an open dialog or in the side pane. */
  getControl(key: string, values?: Record<string, string>) {
    const name = this.getPattern(key, values);
    return this.getButton(name).or(this.getText(name)).last();
  }

  async tapControls(...keys: string[]) {
    for (const key of keys) await this.getControl(key).click();
  }

  async openMenu(name: string) {
    await this.getControl('common.menuFor', { name }).click();
  }

  async fillField(key: string, value: string) {
    await this.getField(this.getPattern(key)).fill(value);
  }

  /** Opens the search result called `title`, from a screen that has a Search button. */
  async openSearchResult(title: string) {
    await this.tapControls('common.search');
    await this.fillField('common.search', title);
    await this.getRow(title).first().click();
  }

  /** Waits for `marker`, a locale key or a locator, inspects the state and dismisses its toast. */
  async visitState(stateName: string, marker: string | Locator) {
    const locator = typeof marker === 'string' ? this.getControl(marker) : marker.first();
    await expect(locator, stateName).toBeVisible();
    await this.inspectState(stateName);
    const dismissButton = this.getControl('common.dismiss');
    if (await dismissButton.isVisible()) await dismissButton.dispatchEvent('click');
  }

  /** Inspects the open dialog and cancels it. */
  async visitDialog(stateName: string) {
    const dialog = this.page.getByRole('dialog');
    await this.visitState(stateName, dialog);
    await this.page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }
}
