import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/**
 * Operates the app as a user does, and counts taps. Screens below the top of the stack stay in
 * the document, so every locator matches visible elements only.
 */
export class AppDriver {
  /** Keystrokes do not count; focusing a field does. */
  tapCount = 0;

  constructor(readonly page: Page) {}

  async openEmptyApp() {
    await this.page.goto('/');
    await expect(this.page.getByRole('heading', { level: 1 })).toBeVisible();
  }

  async openSampleSite() {
    await this.page.goto('/?sample');
    await expect(this.getRow('Head Office')).toBeVisible();
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRadio(name: Name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getField(name: Name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: Name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the tappable row or cell that contains exactly `text` in one of its lines. */
  getRow(text: Name) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(text, { exact: true }) });
  }

  async tapElement(locator: Locator) {
    this.tapCount++;
    await locator.click();
  }

  async tapButton(name: Name) {
    await this.tapElement(this.getButton(name));
  }

  async tapRadio(name: Name) {
    await this.tapElement(this.getRadio(name));
  }

  async tapRows(...texts: Name[]) {
    for (const text of texts) await this.tapElement(this.getRow(text));
  }

  async tapDialogButton(name: Name) {
    await this.tapElement(this.page.getByRole('dialog').getByRole('button', { name, exact: true }));
  }

  /** `menuTitle` is the name of the screen or row that has the menu. */
  async selectMenuItem(menuTitle: string, itemName: Name) {
    await this.tapButton(`Menu for ${menuTitle}`);
    await this.tapDialogButton(itemName);
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      const field = this.getField(label);
      const isFocused = await field.evaluate((element) => element === document.activeElement);
      if (!isFocused) await this.tapElement(field);
      await field.fill(value);
    }
  }

  /** Fills the open form, saves it and waits until it closes. */
  async saveForm(valuesByLabel: Record<string, string> = {}) {
    await this.fillFields(valuesByLabel);
    await this.tapButton('Save');
    await expect(this.getButton('Save')).toBeHidden();
  }
}
