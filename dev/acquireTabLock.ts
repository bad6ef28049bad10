const LOCK_NAME = 'patchline-database';
const NOTICE_DELAY_MS = 500;

let acquisition: Promise<void> | undefined;

function showSecondTabNotice(): HTMLElement {
  const notice = document.createElement('p');
  notice.role = 'alert';
  notice.textContent =
    'Patchline is open in another tab, and a browser lets only one tab use its database. ' +
    'Close the other tab and this one will continue.';
  notice.style.cssText =
    'position:fixed;inset:0;z-index:1;margin:0;padding:30vh 24px;text-align:center;' +
    'font:18px/1.5 system-ui;color-scheme:light dark;background:Canvas;color:CanvasText';
  return document.body.appendChild(notice);
}

/** Resolves once this tab is the only one that uses the database. It holds the lock until closed. */
export function acquireTabLock(): Promise<void> {
  acquisition ??= new Promise((resolve) => {
    let notice: HTMLElement | undefined;
    const timeoutId = setTimeout(() => (notice = showSecondTabNotice()), NOTICE_DELAY_MS);
    void navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timeoutId);
      notice?.remove();
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
  return acquisition;
}
