import { screen } from '@testing-library/react-native';
import { openTool } from '../support/openTool.js';
import { pressButton, pressControl } from '../support/renderApp.js';

test.each([
  ['Money', 'Call 0800 138 1111, StepChange', 'tel:08001381111'],
  ['Wellbeing', 'Text 85258, Shout', 'sms:85258'],
  ['Legal', 'Website, NACSA', 'https://nacsa.co.uk'],
  ['All', 'Call 999', 'tel:999'],
])('with no plan, under %s, "%s" opens %s', async (category, buttonName, expectedUrl) => {
  const { linking } = await openTool('Support');
  await pressControl('radio', category);

  await pressButton(buttonName);

  expect(linking.openedUrls).toEqual([expectedUrl]);
});

test('a link that no app opens shows its address', async () => {
  const { linking } = await openTool('Support');
  linking.canOpenUrls = false;

  await pressButton("Website, Men's Advice Line");

  expect(screen.getByText('mensadviceline.org.uk')).toBeOnTheScreen();
});

test('the nation filter hides entries for other nations', async () => {
  await openTool('Support');

  await pressControl('radio', 'Wales');

  expect(screen.getByText('Live Fear Free')).toBeOnTheScreen();
  expect(screen.queryByText('National Domestic Abuse Helpline')).toBeNull();
});

test('the Tools tab opens the domestic abuse helplines in one tap', async () => {
  await openTool(/^Feeling unsafe/);

  expect(screen.getByRole('radio', { name: 'Domestic abuse' })).toBeChecked();
});
