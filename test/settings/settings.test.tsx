import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../interactions';
import { renderApp, restartApp } from '../renderApp';

it.each(['Dark', 'Jade', '日本語'])('remembers the choice of %s', async (name) => {
  await renderApp('/settings');
  await pressControl('radio', name);

  await restartApp('/settings');

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

it('credits the loaded version of the dictionary in About', async () => {
  await renderApp('/settings');

  await pressButton('About Quebao');

  expect(await screen.findByText(/《成語典》（版本編號：2020_20260929）/)).toBeOnTheScreen();
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('gives native dialogs the %s theme', async (themeMode, expectedScheme) => {
  const { setNativeColorScheme } = await renderApp('/settings', { settings: { themeMode } });

  expect(setNativeColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
