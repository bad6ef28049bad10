import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { i18n } from '../src/components/i18n/i18n';
import { formatLineError } from '../src/components/import/formatLineError';
import { validateFileSize } from '../src/store/csv/decodeFile';
import type { LineError } from '../src/store/csv/lineErrors';
import { type ImportPlan, planImport } from '../src/store/csv/planImport';
import { readImportBytes } from '../src/store/csv/readImportSource';
import type { CommandContext } from '../src/store/model/ChangeSetBuilder';
import { createInventory, type Inventory, mergeDraft } from '../src/store/model/inventory';
import { runTask } from '../src/store/model/task';
import { OUTPUT_FORMATTERS } from './cliOutput';

const FIXED_TIME = Date.UTC(2027, 0, 1);
const context: CommandContext = {
  generateId: () => randomUUID(),
  getCurrentTime: () => FIXED_TIME,
};

function formatErrors(errors: readonly LineError[]): string {
  return errors.map((error) => formatLineError(i18n.t, error)).join('\n');
}

function readFile(path: string): Uint8Array {
  const error = validateFileSize(statSync(path).size);
  if (error) throw new Error(formatErrors([{ error }]));
  return readFileSync(path);
}

function applyImport({ plan, errors }: ImportPlan): Inventory {
  if (!plan) throw new Error(formatErrors(errors));
  return mergeDraft(plan.draft);
}

function importFiles(paths: readonly string[]): Inventory {
  return paths.reduce((inventory, path, index) => {
    const source = runTask(readImportBytes(readFile(path)));
    const mode = index === 0 ? 'replace' : 'merge';
    return applyImport(runTask(planImport(inventory, context, source, { mode })));
  }, createInventory());
}

function runCommand([command = '', ...paths]: readonly string[]): string {
  const formatOutput = OUTPUT_FORMATTERS.get(command);
  if (!formatOutput || paths.length === 0) {
    throw new Error(
      `Usage: npm run -s cli -- ${[...OUTPUT_FORMATTERS.keys()].join('|')} FILE [FILE...]`,
    );
  }
  return formatOutput(importFiles(paths));
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});
try {
  process.stdout.write(runCommand(process.argv.slice(2)));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
