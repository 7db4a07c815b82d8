import { createFirstCase, pressButton } from '../support/preview.js';

export const SCENES = [
  {
    name: 'first run',
    async visitScreens(page, captureScreen) {
      await captureScreen('onboarding-welcome');
      await pressButton(page, 'Get started');
      await captureScreen('onboarding-notice');
      await pressButton(page, 'I understand and accept');
      await pressButton(page, 'Not now');
      await pressButton(page, 'Create case');
      await captureScreen('onboarding-first-case-errors');
      await createFirstCase(page, { role: 'payer', childNames: ['Ava', 'Leo'] });
      await captureScreen('home-empty');
      await pressButton(page, /^Switch case/);
      await captureScreen('case-switcher');
    },
  },
];
