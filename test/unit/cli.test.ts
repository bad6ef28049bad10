import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const EXPORT_PATH = 'test/fixtures/releases/1/export.csv';
const SCHEDULE_PATH = 'test/fixtures/schedules/row-per-switch-port.tsv';

function runCli(...parameters: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/cli.ts', ...parameters], {
    encoding: 'utf8',
  });
}

const parseJsonLines = (text) =>
  text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test('export replaces with the first file and merges the others', () => {
  const expectedOutput = readFileSync(EXPORT_PATH, 'utf8');
  expect(runCli('export', EXPORT_PATH, EXPORT_PATH)).toMatchObject({
    status: 0,
    stdout: expectedOutput,
  });
});

test('trace prints one line for each linked port', () => {
  expect(parseJsonLines(runCli('trace', EXPORT_PATH).stdout)).toContainEqual({
    path: ['研究棟 🧪', '机房', '007', 'FO-2', 1],
    hops: ['SW-1', 'FO-1-1', 'FO-2-1', 'ISP +49'],
    stopReasons: ['device', 'externalLabel'],
  });
});

test('audit prints one line for each finding', () => {
  expect(parseJsonLines(runCli('audit', EXPORT_PATH).stdout)).toEqual([
    { rule: 'unresolvedTermination', path: ['Bürogebäude "Nord"', '2.10', 'R1', 'PP-A', 2] },
  ]);
});

test('report prints HTML', () => {
  expect(runCli('report', EXPORT_PATH).stdout).toMatch(/^<!doctype html>.*2\.14-A/is);
});

test('import-schedule lists skipped rows and succeeds', () => {
  const { status, stdout, stderr } = runCli('import-schedule', SCHEDULE_PATH);
  expect(status).toBe(0);
  expect(stdout.match(/^patch,/gm)).toHaveLength(3);
  expect(stderr).toMatch(/^Line 4: .*\nLine 6: .*\n$/);
});

test('an error in any file prints nothing on stdout', () => {
  const { status, stdout, stderr } = runCli('export', EXPORT_PATH, SCHEDULE_PATH);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain('record');
});
