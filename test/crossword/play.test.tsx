import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addBoard } from '@/storage/crosswordBoards';
import { learnDays } from '@/storage/learnDays';
import { wrongItems } from '@/storage/wrongItems';

import { pressButton } from '../interactions';
import { setUpPractice } from '../practice/actions';
import { getIdiom } from '../practice/content';
import { renderApp } from '../renderApp';
import { buildBoard } from './fixedBoard';

beforeEach(async () => {
  setUpPractice();
  await renderApp('/practice');
  const board = buildBoard();
  board.filled[2][4] = '成';
  await act(async () => addBoard('board-1', board));
  await pressButton(/^Resume/);
});

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

async function pickTiles(characters: string) {
  for (const character of characters)
    await act(async () => fireEvent.press(screen.getByLabelText(character)));
}

async function typeWord(text: string) {
  await pressButton('Type the idiom');
  fireEvent.changeText(await screen.findByLabelText('Four characters'), text);
  await pressButton('Fill in');
}

it('labels a cell with its position, content and words', () => {
  expect(screen.getByLabelText('Row 1, column 3, empty, Across 1, Down 2')).toBeOnTheScreen();
});

it('shows the other word’s clue when a crossing is tapped again', async () => {
  await pressButtons(/^Row 1, column 3/, /^Row 1, column 3/);

  expect(screen.getByText(getIdiom('心平氣和').meaningByLang.en)).toBeOnTheScreen();
});

it('erases a picked tile', async () => {
  await pickTiles('別錯');

  await pressButton('Erase');

  expect(screen.getByLabelText(/^Row 1, column 3, empty/)).toBeOnTheScreen();
});

it('disables Check until a word is full', () => {
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

it('counts a solved word as learned', async () => {
  await pickTiles('別心裁');

  await pressButton('Check');

  expect(learnDays.listRecords()).toMatchObject([
    { events: [{ idiomId: '別出心裁', source: 'crossword' }] },
  ]);
});

it('marks a wrong character without counting a miss', async () => {
  await pickTiles('別心錯');

  await pressButton('Check');

  expect(screen.getByLabelText('Row 1, column 4, 錯, Not quite, Across 1')).toBeOnTheScreen();
  expect(wrongItems.listRecords()).toEqual([]);
});

it('announces the result of a check before the next clue', async () => {
  await pickTiles('別心裁');

  await pressButton('Check');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Solved: 1\. To fix: 0\. Down 2/),
  );
});

it('counts a revealed word as missed, and not as learned', async () => {
  await pressButton('Reveal');

  expect(wrongItems.listRecords()).toMatchObject([{ kind: 'crossword', refId: '別出心裁' }]);
  expect(learnDays.listRecords()).toEqual([]);
});

it('fills in a typed word', async () => {
  await typeWord('別出心裁');

  expect(await screen.findByLabelText(/^Row 1, column 4, 裁/)).toBeOnTheScreen();
});

it.each([
  ['bie chu', 'Enter exactly four Chinese characters.'],
  ['別開生面', 'Character 2 must be 出.'],
])('explains why it refuses the typed text %s', async (text, message) => {
  await typeWord(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('lists the idioms of a finished board', async () => {
  await pickTiles('別心裁');

  await pressButtons('Check', 'Reveal', 'Next', 'Reveal');

  for (const label of ['別出心裁, Solved', '心平氣和, Revealed', '一氣呵成, Revealed']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});
