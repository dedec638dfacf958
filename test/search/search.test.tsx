import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildIdiom } from '../builders';
import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { setOnline } from '../fakes/device';
import { pressButton } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import { server } from '../server/server';

it('searches the catalog offline after one visit to News', async () => {
  server.content.idioms.push(buildIdiom({ text: '眾志成城', pinyin: 'zhòng zhì chéng chéng' }));
  await renderApp();
  await waitFor(() => expect(fakeAsyncStorage.rows.has('cache/catalog/manifest')).toBe(true));
  await setOnline(false);
  await restartApp();

  await pressButton('Search idioms');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'zhongzhi');

  expect(await screen.findByRole('button', { name: '眾志成城' })).toBeOnTheScreen();
});

it('says how many results student mode hides', async () => {
  await renderApp('/search?query=beishuiju', { settings: { studentMode: true } });

  expect(await screen.findByText('Student mode hides 1 idiom.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '杯水車薪' })).toBeNull();
});

it('suggests today’s idioms before anything is typed', async () => {
  await renderApp('/search');

  expect(await screen.findByRole('button', { name: '未雨綢繆' })).toBeOnTheScreen();
});

it('explains that the dictionary needs one connection', async () => {
  await setOnline(false);

  await renderApp('/search');

  expect(await screen.findByText('The dictionary isn’t here yet')).toBeOnTheScreen();
});

it('does not let the native field restore a cleared initial query', async () => {
  await renderApp('/search?query=weiyu');

  await pressButton('Clear');

  expect(screen.getByRole('searchbox').props.defaultValue).toBe('');
});
