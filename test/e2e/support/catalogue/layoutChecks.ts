import { expect, type Page, type ViewportSize } from '@playwright/test';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  landscapeTablet: { width: 1180, height: 820 },
  // Last, because the catalogue's steps are those of a phone.
  phone: { width: 390, height: 844 },
};

/** Waits until the document stops changing, since `onLayout` can start further renders. */
function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount++ < 2) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    }
    observer.disconnect();
  });
}

export async function resizeViewport(page: Page, size: ViewportSize) {
  await page.setViewportSize(size);
  await waitForLayout(page);
}

/** Describes each text or control that overflows, is clipped, is too small or is under a toast. */
export function findLayoutFaults(page: Page) {
  return page.evaluate(() => {
    const CONTROLS = '[role=button], [role=radio], [role=checkbox], input, textarea';
    const TOLERANCE = 1;
    const MIN_TARGET_SIZE = 44;
    const toast = document.querySelector('[data-testid=toast]');
    const toastBox = toast?.getBoundingClientRect();
    const faults: string[] = [];
    if (document.documentElement.scrollWidth > innerWidth) faults.push('page scrolls sideways');

    // react-native-web gives each text a `dir` attribute.
    for (const element of document.querySelectorAll<HTMLElement>(`${CONTROLS}, div[dir], h1, h2`)) {
      if (!element.checkVisibility()) continue;
      const box = element.getBoundingClientRect();
      const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
      const isControl = element.matches(CONTROLS);
      if (isControl && Math.round(Math.min(box.width, box.height)) < MIN_TARGET_SIZE) {
        faults.push(`"${name}" is ${box.width} × ${box.height}`);
      }

      let isScrollableX = false;
      let isScrollableY = false;
      let allowedOverflow = TOLERANCE;
      for (let child = element; child.parentElement; child = child.parentElement) {
        const { marginLeft, marginRight, position } = getComputedStyle(child);
        if (position === 'fixed') break;
        const { overflowX, overflowY, display } = getComputedStyle(child.parentElement);
        if (display === 'contents') continue;
        const bounds = child.parentElement.getBoundingClientRect();
        allowedOverflow -= Math.min(0, parseFloat(marginLeft), parseFloat(marginRight));
        isScrollableX ||= overflowX === 'auto';
        isScrollableY ||= overflowY === 'auto';
        const excessX = Math.max(bounds.left - box.left, box.right - bounds.right);
        const excessY = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
        const hasBoundedHeight = overflowY === 'hidden' || child.parentElement.matches(CONTROLS);
        if (!isScrollableX && excessX > allowedOverflow) faults.push(`"${name}" overflows`);
        if (!isScrollableY && hasBoundedHeight && excessY > TOLERANCE) {
          faults.push(`"${name}" is clipped`);
        }
      }

      const isUnderToast =
        toastBox &&
        !toast?.contains(element) &&
        Math.min(box.right, toastBox.right) > Math.max(box.left, toastBox.left) &&
        Math.min(box.bottom, toastBox.bottom) > Math.max(box.top, toastBox.top);
      if (isUnderToast && isControl && !isScrollableY) faults.push(`"${name}" is under the toast`);
    }
    return [...new Set(faults)];
  });
}

/** Makes `useWindowDimensions` report `fontScale`, which is a constant 1 in react-native-web. */
export async function overrideFontScale(page: Page, fontScale: number) {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    expect(source.includes('fontScale:1,')).toBe(true);
    const body = source.replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

/** Scales each text once, as a phone does: by `fontScale`, up to its `maxFontSizeMultiplier`. */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    const selector = ':is(body [dir], [dir] > span, input, textarea):not([data-scaled])';
    const styles = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      // react-native-web drops the prop, so only React's own tree has it.
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const factor = Math.min(scale, fiber?.memoizedProps.maxFontSizeMultiplier ?? scale);
      const style = getComputedStyle(element);
      const [fontSize, lineHeight] = [style.fontSize, style.lineHeight].map((length) =>
        length.replace(/[\d.]+/, (value) => String(Number(value) * factor)),
      );
      return { element, fontSize, lineHeight };
    });
    for (const { element, ...style } of styles) {
      Object.assign(element.style, style);
      element.dataset.scaled = '';
    }
  }, fontScale);
  await waitForLayout(page);
}
