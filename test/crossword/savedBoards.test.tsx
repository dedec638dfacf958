import { act, fireEvent, screen } from '@testing-library/react-native';

import { crosswordBoards } from '@/storage/crosswordBoards';

import { setOnline } from '../fakes/device';
import { pressButton } from '../interactions';
import { readLabels, setUpPractice, setStudentMode } from '../practice/actions';
import { getIdiom, IDIOMS, NEGATIVE_IDIOMS, POSITIVE_IDIOMS } from '../practice/content';
import { renderApp, restartApp } from '../renderApp';
import { server } from '../server/server';

// These tests choose the whole pool, which the park's idioms would otherwise add to.
jest.mock('@/features/park/bundledIdioms', () => ({ BUNDLED_IDIOMS: new Map() }));

// The card has this label once the Practice tab has the catalog.
const NEW_BOARD_LABEL = 'Crossword, 5 to 8 idioms';

beforeEach(setUpPractice);

async function startBoard() {
  await pressButton(NEW_BOARD_LABEL);
  const [tile] = await screen.findAllByTestId('tile');
  await act(async () => fireEvent.press(tile));
}

async function saveBoards(count: number) {
  await renderApp('/practice');
  for (let index = 0; index < count; index += 1) {
    await startBoard();
    await pressButton('Back');
  }
}

function countResumeButtons() {
  return screen.queryAllByLabelText(/^Resume/).length;
}

it('offers no resume for an untouched board', async () => {
  await renderApp('/practice');
  await pressButton(NEW_BOARD_LABEL);
  await screen.findByTestId('board');

  await pressButton('Back');

  expect(countResumeButtons()).toBe(0);
});

it('resumes a board after a restart offline', async () => {
  await renderApp('/practice');
  await startBoard();
  const expectedCells = await readLabels('cell');
  await setOnline(false);

  await restartApp('/practice');
  await pressButton(/^Resume/);

  expect(await readLabels('cell')).toEqual(expectedCells);
});

it('keeps a saved board when a new one is played', async () => {
  await saveBoards(2);

  expect(countResumeButtons()).toBe(2);
});

it('says that it removed the oldest board when a fourth is saved', async () => {
  await saveBoards(4);

  expect(countResumeButtons()).toBe(3);
  expect(screen.getByText(/the oldest was removed/)).toBeOnTheScreen();
});

it('restores a deleted board on undo', async () => {
  await saveBoards(1);
  await pressButton('Delete saved board');
  expect(countResumeButtons()).toBe(0);

  await pressButton('Undo');

  expect(countResumeButtons()).toBe(1);
});

it('uses only positive idioms in student mode', async () => {
  await renderApp('/crossword', { settings: { studentMode: true } });
  await screen.findByTestId('board');

  const idioms = crosswordBoards.listRecords()[0].entries.map(({ idiomId }) => getIdiom(idiomId));

  expect(POSITIVE_IDIOMS).toEqual(expect.arrayContaining(idioms));
});

describe('a board that student mode hides', () => {
  beforeEach(async () => {
    server.content.idioms = IDIOMS.map((idiom) => ({ ...idiom, polarity: null }));
    await renderApp('/practice');
    await startBoard();
    await setStudentMode(true);
  });

  it('leaves the screen', async () => {
    expect(await screen.findByText('This board is set aside')).toBeOnTheScreen();
  });

  it('is not offered for resuming', async () => {
    await pressButton('Back');

    expect(countResumeButtons()).toBe(0);
  });

  it('returns when student mode is off', async () => {
    await pressButton('Back');

    await setStudentMode(false);

    expect(await screen.findByLabelText(/^Resume/)).toBeOnTheScreen();
  });
});

it('says so when the idioms cannot give a board', async () => {
  server.content.idioms = NEGATIVE_IDIOMS.slice(0, 8);

  await renderApp('/crossword');

  expect(await screen.findByText('Not enough idioms yet')).toBeOnTheScreen();
});

it('starts a board on reconnect after a first launch offline', async () => {
  await setOnline(false);
  await renderApp('/crossword');
  await screen.findByText(/Connect once to get the dictionary/);

  await setOnline(true);

  expect(await screen.findByTestId('board')).toBeOnTheScreen();
});
