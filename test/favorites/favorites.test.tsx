import { act, fireEvent, screen } from '@testing-library/react-native';

import { discardedNotes } from '@/storage/discardedNotes';
import { editFavorite, favorites } from '@/storage/favorites';
import { loadOwner } from '@/storage/ownerSwitch';

import { buildFavorite } from '../builders';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

const POSITIVE_ROW = /^未雨綢繆, To get ready/;

beforeEach(async () => {
  await loadOwner();
  await favorites.putRecords([
    buildFavorite({ note: 'móu, not miù' }),
    buildFavorite({ idiomId: '杯水車薪' }),
  ]);
});

async function renderFavorites(options = {}) {
  const services = await renderApp('/favorites', options);
  await screen.findByRole('button', { name: POSITIVE_ROW });
  return services;
}

async function deleteWithScreenReader() {
  const row = screen.getByRole('button', { name: POSITIVE_ROW });
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

it('removes a favorite through the screen reader action', async () => {
  await renderFavorites();

  await deleteWithScreenReader();

  expect(screen.queryByRole('button', { name: POSITIVE_ROW })).toBeNull();
});

it('restores the note on undo', async () => {
  await renderFavorites();
  await deleteWithScreenReader();

  await pressButton('Undo');

  expect(screen.getByText('móu, not miù')).toBeOnTheScreen();
});

it('keeps both notes when a new one was written before the undo', async () => {
  await renderFavorites();
  await deleteWithScreenReader();
  await act(() => editFavorite({ idiomId: '未雨綢繆', note: 'newer', deleted: false }));

  await pressButton('Undo');

  expect(screen.getByText('newer')).toBeOnTheScreen();
  expect(discardedNotes.listRecords()).toMatchObject([{ note: 'móu, not miù' }]);
});

it('narrows the list to the search', async () => {
  await renderFavorites();

  fireEvent.changeText(screen.getByRole('searchbox'), 'bei shui');

  expect(screen.getByRole('button', { name: /^杯水車薪/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: POSITIVE_ROW })).toBeNull();
});

it('says how many favorites student mode hides', async () => {
  await renderFavorites({ settings: { studentMode: true } });

  expect(screen.getByText('Student mode hides 1 idiom.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /杯水車薪/ })).toBeNull();
});

it('exports only what student mode shows', async () => {
  const { fileExporter } = await renderFavorites({ settings: { studentMode: true } });

  await pressButton('Export as CSV');

  const [{ content }] = fileExporter.exportFile.mock.lastCall;
  expect(content).toContain('móu, not miù');
  expect(content).not.toContain('杯水車薪');
});

it('retries a failed export from its toast', async () => {
  const { fileExporter } = await renderFavorites();
  fileExporter.exportFile.mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Export as CSV');

  await pressButton('Try again');

  expect(fileExporter.exportFile).toHaveBeenCalledTimes(2);
});
