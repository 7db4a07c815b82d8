import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createTextPdf } from '../../dev/demo/createTextPdf.js';
import { createChromiumPrinter } from '../../dev/node/chromiumPrinter.js';
import { createNodeFiles } from '../../dev/node/nodeFiles.js';
import { assemblePack } from '../../src/pdf/pack/assembly/assemblePack.js';
import { readPageTexts } from './support/pack.js';

const printer = createChromiumPrinter();
const directory = mkdtempSync(path.join(os.tmpdir(), 'tallykeep-'));

afterAll(async () => {
  rmSync(directory, { recursive: true });
  await printer.close();
});

describe('an index title outside the standard font', () => {
  let indexText;

  beforeAll(async () => {
    const entries = ['Siân Tŷ Łukasz <b>&', 'اسکول کا خط', 'Half term 😀'].map((title, index) => ({
      title,
      reference: `A${index + 1}`,
      description: 'Evidence',
      dateText: '1 Dec 2026',
      parts: [{ renderBody: () => title }],
    }));
    const fileWriter = await createNodeFiles(directory).openWriter('titles.pdf');
    await assemblePack(
      { title: 'Titles', createdAt: new Date(), styles: '', frontSections: [], entries },
      { printer, fileWriter, signal: new AbortController().signal, onProgress: () => {} },
    );
    await fileWriter.close();
    [indexText] = readPageTexts(path.join(directory, 'titles.pdf'));
  });

  test('stays text, on the line of its own page number', () => {
    expect(indexText).toMatch(/A1 +Siân Tŷ Łukasz <b>& +1 Dec 2026 +2\n/);
  });

  test('never becomes question marks', () => {
    expect(indexText).not.toContain('?');
  });
});

describe('npm run build-sample-pack', () => {
  let inputPath;
  let outputPath;

  function runScript(...scriptArguments) {
    const npmArguments = ['run', '--silent', 'build-sample-pack', '--', ...scriptArguments];
    return spawnSync('npm', npmArguments, { encoding: 'utf8' });
  }

  beforeAll(async () => {
    const plainPath = path.join(directory, 'plain.pdf');
    inputPath = path.join(directory, 'private-name.pdf');
    outputPath = path.join(directory, 'pack.pdf');
    writeFileSync(plainPath, await createTextPdf(['Protected text']));
    execFileSync('qpdf', ['--encrypt', 'secret', 'owner', '256', '--', plainPath, inputPath]);
  });

  test('attaches a protected PDF with --password, without its file name', () => {
    runScript('--password', 'secret', outputPath, inputPath);

    const pageTexts = readPageTexts(outputPath);
    expect(pageTexts.at(-1)).toContain('Protected text');
    expect(pageTexts.join() + readFileSync(outputPath, 'latin1')).not.toContain('private-name');
  });

  test('names the file that needs a password', () => {
    expect(runScript(outputPath, inputPath)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/private-name\.pdf.*--password/),
    });
  });
});
