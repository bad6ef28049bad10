import { expect, type Page } from '@playwright/test';

/** Changes one script, such as `COMMIT`, on its way to expo-sqlite's worker. */
interface ScriptFault {
  readonly script: string;
  readonly replacement?: string;
  /** Delays the script until `releaseHeldScript`. */
  readonly isHeld?: boolean;
}

declare global {
  var originalPostMessage: Worker['postMessage'] | undefined;
  var scriptFault: ScriptFault | undefined;
  var sendHeldScript: (() => void) | undefined;
  var sqlObserver: ((sql: string) => boolean) | undefined;
}

function interceptWorkerMessages() {
  const postMessage = (globalThis.originalPostMessage ??= Worker.prototype.postMessage);
  Worker.prototype.postMessage = function (message) {
    const sql = message.data?.source;
    // `exec` carries a script, and `run` executes a prepared statement.
    const isStatement = message.type === 'exec' || message.type === 'run';
    if (isStatement && globalThis.sqlObserver?.(sql ?? '') === false) return;
    const fault = globalThis.scriptFault;
    if (!fault || fault.script !== sql) return postMessage.call(this, message);
    globalThis.scriptFault = undefined;
    message.data.source = fault.replacement ?? sql;
    const sendScript = () => postMessage.call(this, message);
    if (fault.isHeld) globalThis.sendHeldScript = sendScript;
    else sendScript();
  };
}

/** Applies `fault` to the next matching script of the running app. */
export async function injectScriptFault(page: Page, fault: ScriptFault) {
  await page.evaluate(interceptWorkerMessages);
  await page.evaluate((value) => (globalThis.scriptFault = value), fault);
}

export async function failNextCommit(page: Page) {
  await injectScriptFault(page, { script: 'COMMIT', replacement: 'SELECT * FROM missingTable' });
}

export async function holdNextCommit(page: Page) {
  await injectScriptFault(page, { script: 'COMMIT', isHeld: true });
}

export async function releaseHeldScript(page: Page) {
  await page.waitForFunction(() => !!globalThis.sendHeldScript);
  await page.evaluate(() => globalThis.sendHeldScript!());
}

/**
 * Counts the statements of the next transaction. The returned function resolves with that count
 * as soon as COMMIT or statement number `statementLimit` is sent; no later statement is sent.
 */
export async function watchNextTransaction(page: Page, statementLimit = Infinity) {
  await page.evaluate(interceptWorkerMessages);
  const handle = await page.evaluateHandle((limit) => {
    let statementCount = 0;
    const completion = new Promise<number>((resolve) => {
      globalThis.sqlObserver = (sql) => {
        if (statementCount > 0 || sql.includes('BEGIN')) statementCount++;
        if (sql === 'COMMIT' || statementCount === limit) resolve(statementCount);
        return statementCount <= limit;
      };
    });
    return { completion };
  }, statementLimit);
  return () => handle.evaluate(({ completion }) => completion);
}

/**
 * Leaves the app, overwrites `patch.bytes` at `patch.offset` of the database file if given, and
 * returns the file's SHA-256 digest.
 */
export async function accessDatabaseFile(page: Page, patch?: { offset: number; bytes: number[] }) {
  await page.goto('/metadata.json');
  let digest: number[] = [];
  // The closed page's worker releases the file a moment later.
  await expect(async () => {
    digest = await page.evaluate(async (change) => {
      // expo-sqlite keeps a pool of files, each with a header of its own before SQLite's bytes.
      const poolHeaderSize = 4096;
      const directory = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      for await (const handle of directory.values()) {
        if ((await handle.getFile()).size <= poolHeaderSize) continue;
        if (change) {
          const stream = await handle.createWritable({ keepExistingData: true });
          await stream.seek(poolHeaderSize + change.offset);
          await stream.write(new Uint8Array(change.bytes));
          await stream.close();
        }
        const contents = await (await handle.getFile()).arrayBuffer();
        return Array.from(new Uint8Array(await crypto.subtle.digest('SHA-256', contents)));
      }
      throw new Error('The expo-sqlite directory has no database file');
    }, patch);
  }).toPass({ timeout: 20_000 });
  return digest;
}
