import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../../src/components/layout/ErrorBoundary.js';
import { pressButton, renderApp } from '../support/renderApp.js';
import { createTestContext } from '../support/testContext.js';

afterEach(() => jest.restoreAllMocks());

test('a database from a newer release shows an error screen', async () => {
  const context = await createTestContext();
  await context.databaseDriver.execAsync('PRAGMA user_version = 999');

  await renderApp(context);

  expect(screen.getByText(/saved by a newer version of Tallykeep/)).toBeOnTheScreen();
});

test('a database that failed to open can be retried', async () => {
  const context = await createTestContext();
  const openDatabaseDriver = jest
    .fn(context.openDatabaseDriver)
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ ...context, openDatabaseDriver });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('a render fault shows an error screen', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function FaultyScreen() {
    throw new Error('Injected render fault');
  }

  render(
    <SafeAreaProvider initialMetrics={{ insets: {}, frame: {} }}>
      <ErrorBoundary>
        <FaultyScreen />
      </ErrorBoundary>
    </SafeAreaProvider>,
  );

  expect(screen.getByRole('heading', { name: 'This screen stopped working' })).toBeOnTheScreen();
});
