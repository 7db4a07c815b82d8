import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp.js';
import { createTestContext } from '../support/testContext.js';

async function openFirstCaseForm() {
  const context = await createTestContext({ planState: 'none' });
  const app = await renderApp(context);
  await pressButton('Get started');
  await pressButton('I understand and accept');
  await pressButton('Not now');
  return { context, app };
}

test('creating the first case leads to Home', async () => {
  await openFirstCaseForm();

  await pressControl('radio', 'I pay maintenance');
  await fillField('Child 1', 'Ava');
  await pressButton('Create case');

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('a case without a child shows the error under that field', async () => {
  await openFirstCaseForm();

  await pressButton('Create case');

  expect(screen.getByRole('alert', { name: 'Enter a first name or initials.' })).toBeOnTheScreen();
});

test('leaving a form with typed text asks first', async () => {
  await openFirstCaseForm();

  await fillField('Child 1', 'Ava');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Child 1')).toHaveDisplayValue('Ava');
});

test('an accepted notice is not shown again after a restart', async () => {
  const { context, app } = await openFirstCaseForm();

  app.unmount();
  await renderApp(context);

  expect(screen.getByRole('heading', { name: 'Create your first case' })).toBeOnTheScreen();
});
