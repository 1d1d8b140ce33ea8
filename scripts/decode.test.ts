import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'decode-'));

afterAll(() => rmSync(inputDirectory, { recursive: true }));

/** Without `content`, the file does not exist. */
function runDecode(fileName: string, content?: string): SpawnSyncReturns<string> {
  const inputPath = path.join(inputDirectory, fileName);
  if (content !== undefined) writeFileSync(inputPath, content);
  return spawnSync(process.execPath, ['--import', 'tsx', path.join(__dirname, 'decode.ts'), inputPath], {
    encoding: 'utf8',
  });
}

function buildLine(text: string): string {
  return JSON.stringify({ properties: { coreNOTAMData: { notam: { number: 'A0101/27', text } } } });
}

function readSummaries({ stdout }: SpawnSyncReturns<string>): string[] {
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).summary);
}

it('prints one line for each input line, in order, also for one that is not JSON', () => {
  const content = [buildLine('TWY A CLSD'), '{"properties":', buildLine('TWY B CLSD')].join('\n');

  expect(readSummaries(runDecode('mixed.jsonl', content))).toEqual([
    'Taxiway A closed',
    'Not decoded: read the text',
    'Taxiway B closed',
  ]);
});

it('warns about a line that is not JSON', () => {
  const { stderr } = runDecode('comment.jsonl', `# Comment\n${buildLine('TWY A CLSD')}`);

  expect(stderr).toBe('Not JSON, so printed undecoded: # Comment\n');
});

it('reads a file with a byte order mark', () => {
  expect(readSummaries(runDecode('bom.jsonl', `\uFEFF${buildLine('TWY A CLSD')}`))).toEqual([
    'Taxiway A closed',
  ]);
});

it.each([
  ['missing.jsonl', undefined],
  ['uncompressed.jsonl.gz', buildLine('TWY A CLSD')],
  ['table.csv', 'number,text'],
])('fails with a one-line message for %s', (fileName, content) => {
  expect(runDecode(fileName, content)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(new RegExp(`^Cannot read .*${fileName}: .+\n$`)),
  });
});
