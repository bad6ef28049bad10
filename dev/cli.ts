import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { i18n } from '../src/components/i18n/i18n';
import { formatRejection } from '../src/components/schedule/formatRejection';
import type { ValidPlan } from '../src/store/commands/planCommand';
import { validateFileSize } from '../src/store/csv/decodeFile';
import { planImport } from '../src/store/csv/planImport';
import { readImportBytes } from '../src/store/csv/readImportSource';
import type { CommandContext } from '../src/store/model/ChangeSetBuilder';
import { createInventory, type Inventory, mergeDraft } from '../src/store/model/inventory';
import { runTask } from '../src/store/model/task';
import { planScheduleImport } from '../src/store/patchSchedule/planScheduleImport';
import type { Rejection } from '../src/store/patchSchedule/scheduleErrors';
import { FIXED_TIME, formatExport, OUTPUT_FORMATTERS } from './cliOutput';

const context: CommandContext = {
  generateId: () => randomUUID(),
  getCurrentTime: () => FIXED_TIME,
};

function formatErrors(errors: readonly Rejection[]): string {
  return errors.map((error) => formatRejection(i18n.t, error)).join('\n');
}

function readFile(path: string): Uint8Array {
  const error = validateFileSize(statSync(path).size);
  if (error) throw new Error(formatErrors([{ error }]));
  return readFileSync(path);
}

function applyImport(plan: ValidPlan | undefined, errors: readonly Rejection[]): Inventory {
  if (!plan) throw new Error(formatErrors(errors));
  return mergeDraft(plan.draft);
}

function importFiles(paths: readonly string[]): Inventory {
  return paths.reduce((inventory, path, index) => {
    const source = runTask(readImportBytes(readFile(path)));
    const mode = index === 0 ? 'replace' : 'merge';
    const { plan, errors } = runTask(planImport(inventory, context, source, { mode }));
    return applyImport(plan, errors);
  }, createInventory());
}

async function importSchedule(path: string): Promise<Inventory> {
  const { importPlan, errors, skippedRows } = await planScheduleImport(
    createInventory(),
    context,
    readFile(path),
  );
  if (skippedRows.length > 0) console.error(formatErrors(skippedRows));
  return applyImport(importPlan?.plan, errors);
}

async function runCommand([command = '', ...paths]: readonly string[]): Promise<string> {
  const formatOutput = OUTPUT_FORMATTERS.get(command);
  if (formatOutput && paths.length > 0) return formatOutput(importFiles(paths));
  if (command === 'import-schedule' && paths[0] && paths.length === 1) {
    return formatExport(await importSchedule(paths[0]));
  }
  const commands = [...OUTPUT_FORMATTERS.keys()].join('|');
  throw new Error(`Usage: cli ${commands} FILE [FILE...]\n       cli import-schedule FILE`);
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});
runCommand(process.argv.slice(2)).then(
  (output) => process.stdout.write(output),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
