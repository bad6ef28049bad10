import type { Page } from '@playwright/test';

/** Counts React commits through the DevTools hook. Call it before the app loads. */
export async function installRenderCounter(page: Page) {
  await page.addInitScript(() => {
    const hook = {
      renderCount: 0,
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => void hook.renderCount++,
    };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
}

export function getRenderCount(page: Page) {
  return page.evaluate<number>('__REACT_DEVTOOLS_GLOBAL_HOOK__.renderCount');
}
