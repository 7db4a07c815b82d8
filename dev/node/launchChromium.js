import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromiumPath() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

export function launchChromium(extraArguments = []) {
  return chromium.launch({
    executablePath: findChromiumPath(),
    // Playwright's own handler would keep the dev server alive after SIGTERM.
    handleSIGTERM: false,
    args: ['--disable-gpu', '--disable-quic', ...extraArguments],
  });
}
