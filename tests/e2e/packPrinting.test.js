import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTextPdf } from '../../dev/demo/createTextPdf.js';
import { createChromiumPrinter } from '../../dev/node/chromiumPrinter.js';
import { addDocumentItem, buildTestPack } from '../support/packFixtures.js';
import { createContextWithCase, disposeTestContexts } from '../support/testContext.js';
import { readPageTexts } from './support/pack.js';

const printer = createChromiumPrinter();

afterAll(async () => {
  disposeTestContexts();
  await printer.close();
});

describe('an index title outside the standard font', () => {
  let indexText;

  beforeAll(async () => {
    const fixture = await createContextWithCase({ adapters: { printer } });
    const itemRefs = [];
    for (const title of ['Siân Tŷ Łukasz <b>&', 'اسکول کا خط', 'Half term 😀']) {
      itemRefs.push(await addDocumentItem(fixture, title));
    }
    const { filePath } = await buildTestPack(fixture, { itemRefs });
    indexText = readPageTexts(path.join(fixture.context.files.rootDirectory, filePath))[2];
  });

  test('stays text, on the line of its own page number', () => {
    expect(indexText).toMatch(/A1 +Siân Tŷ Łukasz <b>& +1 Dec 2026 +4\n/);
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
    const directory = (await createContextWithCase()).context.files.rootDirectory;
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
