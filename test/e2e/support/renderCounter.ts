import type { Page } from '@playwright/test';

/** Counts the React commits in which any component rendered. Call it before the app loads. */
export async function installRenderCounter(page: Page) {
  await page.addInitScript(() => {
    // The flag by which React DevTools tells a render from a bailout.
    const PERFORMED_WORK = 1;
    const hook = {
      renderCount: 0,
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_rendererId: number, root: { current: { subtreeFlags: number } }) => {
        if (root.current.subtreeFlags & PERFORMED_WORK) hook.renderCount++;
      },
    };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
}

export function getRenderCount(page: Page) {
  return page.evaluate<number>('__REACT_DEVTOOLS_GLOBAL_HOOK__.renderCount');
}
