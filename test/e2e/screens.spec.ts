import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { LANGUAGE_NAMES } from '../../src/components/i18n/languages';
import licenseCatalog from '../../src/components/settings/licenses.json';
import { getMessages } from '../support/localeMessages';
import { LONG_NAME, LONG_PANEL_NAME, USER_TEXT } from './support/catalogue/catalogueSite';
import {
  findLayoutFaults,
  overrideFontScale,
  resizeViewport,
  scaleText,
  VIEWPORTS,
} from './support/catalogue/layoutChecks';
import { walkCatalogue } from './support/catalogue/walkCatalogue';
import { exportCsv, readSharedFile } from './support/csvSteps';
import { expect, test } from './support/fixtures';

test.describe.configure({ timeout: 1_200_000 });

/** Returns a path pattern for each route file. */
function listRoutePatterns() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace(/(\/?index)?\.tsx$/, ''))
    .map((route) => route.replace('+not-found', 'missing').replace(/\[\w+]/g, '[^/]+'))
    .map((route) => new RegExp(`^/${route}$`));
}

/** Omits identifiers, such as `PP-B`, but not the unit `RU`. */
function listWords(text: string) {
  const words = text.match(/\p{L}{2,}/gu) ?? [];
  return words.filter((word) => word === 'RU' || word !== word.toUpperCase());
}

/** Returns the shown and the spoken text, except for what is marked as English on purpose. */
function readInterfaceTexts(page: Page) {
  return page.locator('body *:visible').evaluateAll((elements) =>
    elements
      .filter((element) => !element.closest('body [lang=en]'))
      .flatMap((element) => [
        element.ariaLabel,
        element.getAttribute('placeholder'),
        ...[...element.childNodes].map((node) => node.nodeValue),
      ])
      .filter((text) => text !== null),
  );
}

test('acceptance check 12: every screen is German, and the records are unchanged', async ({
  app,
  page,
}) => {
  const monthFormat = new Intl.DateTimeFormat('de', { day: 'numeric', month: 'short' });
  const expectedTexts = [
    ...[...getMessages('de').values()].map((text) => text.replace(/{{.*?}}/g, ' ')),
    ...Array.from({ length: 12 }, (_, month) => monthFormat.format(new Date(2027, month))),
    ...Object.values(LANGUAGE_NAMES),
    USER_TEXT,
    'patchline.csv',
  ];
  // Any other word is English, whether from a fallback, a raw key or a literal in the code.
  const expectedWords = new Set(expectedTexts.flatMap(listWords));
  const packageTexts = new Set(
    licenseCatalog.packages.flatMap(({ name, license }) => [name, license]),
  );
  const visitedPaths: string[] = [];

  await walkCatalogue(page, 'de', async (stateName) => {
    visitedPaths.push(new URL(page.url()).pathname);
    const texts = await readInterfaceTexts(page);
    const words = texts.filter((text) => !packageTexts.has(text)).flatMap(listWords);
    expect(words.length, stateName).toBeGreaterThan(0);
    // The canvas, labels and file names cut the user's names.
    const isExpected = (word: string) =>
      expectedWords.has(word) ||
      [LONG_NAME, LONG_PANEL_NAME].some(
        (name) => (word.length > 2 && name.includes(word)) || name.startsWith(word),
      );
    expect
      .soft(
        words.filter((word) => !isExpected(word)),
        stateName,
      )
      .toEqual([]);
  });
  const isVisited = (pattern: RegExp) => visitedPaths.some((path) => pattern.test(path));
  expect(
    listRoutePatterns().filter((pattern) => !isVisited(pattern)),
    'routes missing from the catalogue',
  ).toEqual([]);

  await page.goto('/export');
  const germanExport = await readSharedFile(app, 'Exportieren');
  expect(germanExport.text).toMatch(/^patch,HQ,.*,blue,.*,installed,/m);
  await page.goto('/settings');
  await app.tapRadio('English');
  await app.tapButton('Back');
  expect(await exportCsv(app)).toBe(germanExport.text);
});

async function findAxeViolations(page: Page, ruleIds?: string[]) {
  // By default each run evaluates axe's source again and opens a second page.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ runOnly: ruleIds, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('axe finds no serious violation in either theme, on a phone or a tablet', async ({ page }) => {
  await walkCatalogue(page, 'en', async (stateName) => {
    for (const device of ['landscapeTablet', 'phone'] as const) {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await resizeViewport(page, VIEWPORTS[device]);
        // A theme changes colours only.
        const violations = await findAxeViolations(
          page,
          colorScheme === 'dark' ? ['color-contrast'] : undefined,
        );
        expect.soft(violations, `${stateName}, ${device}, ${colorScheme}`).toEqual([]);
      }
    }
  });
});

for (const language of ['en', 'de', 'ja'] as const) {
  test(`everything fits each viewport in ${language}, with targets of 44 pt`, async ({ page }) => {
    await walkCatalogue(page, language, async (stateName) => {
      for (const [device, size] of Object.entries(VIEWPORTS)) {
        await resizeViewport(page, size);
        expect.soft(await findLayoutFaults(page), `${stateName}, ${device}`).toEqual([]);
      }
    });
  });
}

test('everything fits a phone at 200% text size', async ({ page }) => {
  await overrideFontScale(page, 2);
  await walkCatalogue(page, 'de', async (stateName) => {
    await scaleText(page, 2);
    expect.soft(await findLayoutFaults(page), stateName).toEqual([]);
  });
});
