import * as fc from 'fast-check';

import { type Board, getCharacter, getLayoutKey, listCells } from '@/core/crossword/board';
import { findNewBoard, generateBoard } from '@/core/crossword/generator';

import { buildIdiom } from '../builders';
import { listViolations } from '../crossword/boardRules';
import { buildBoard } from '../crossword/fixedBoard';
import { getIdiom, IDIOMS, NEGATIVE_IDIOMS, POSITIVE_IDIOMS } from '../practice/content';

function assertForEveryBoard(idioms, assertBoard: (board: Board) => void) {
  const property = fc.property(fc.nat(), (seed) => assertBoard(generateBoard(idioms, seed)!));
  fc.assert(property, { seed: 1, numRuns: 300 });
}

function listAnswers(board: Board) {
  return board.entries.map(({ answer }) => answer);
}

function buildRequest(overrides = {}) {
  let seed = 0;
  return {
    idioms: IDIOMS,
    language: 'en' as const,
    familiarIds: new Set<string>(),
    previousBoards: [],
    createSeed: () => seed++,
    ...overrides,
  };
}

describe('generateBoard', () => {
  it('places 5 to 8 connected words that touch only where they cross', () => {
    assertForEveryBoard(IDIOMS, (board) => expect(listViolations(board.entries)).toEqual([]));
  });

  it('returns a valid board or none for any part of the dictionary', () => {
    const property = fc.property(fc.shuffledSubarray(IDIOMS), fc.nat(), (idioms, seed) => {
      const board = generateBoard(idioms, seed);
      fc.pre(board !== null);
      expect(listViolations(board.entries)).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });

  it('returns the same board for the same seed', () => {
    expect(generateBoard(IDIOMS, 7)).toEqual(generateBoard([...IDIOMS], 7));
  });

  it('returns boards of every size from 5 to 8', () => {
    const sizes = Array.from(
      { length: 2000 },
      (_, seed) => generateBoard(IDIOMS, seed)?.entries.length,
    );

    expect(new Set(sizes)).toEqual(new Set([5, 6, 7, 8]));
  });

  it.each([
    ['a variant', buildIdiom({ text: '獨出心裁', mainEntryId: '別出心裁' })],
    ['a longer idiom', buildIdiom({ text: '一言以蔽之' })],
    ['a character outside the BMP', buildIdiom({ text: '𠟃足適履' })],
  ])('leaves out %s', (_, idiom) => {
    assertForEveryBoard([...IDIOMS, idiom], (board) =>
      expect(listAnswers(board)).not.toContain(idiom.text),
    );
  });

  it('never places an idiom with a variant that the dictionary does not link', () => {
    const pair = expect.arrayContaining(['同心協力', '齊心協力']);

    assertForEveryBoard([...IDIOMS, buildIdiom({ text: '齊心協力' })], (board) =>
      expect(listAnswers(board)).not.toEqual(pair),
    );
  });

  it('gives exactly one character of each word', () => {
    assertForEveryBoard(IDIOMS, (board) => {
      for (const entry of board.entries) {
        const characters = listCells(entry).map((cell) => getCharacter(board, cell));
        expect(characters.join('')).toBe(entry.answer[characters.findIndex(Boolean)]);
      }
    });
  });

  it('offers each word’s characters among ten different tiles', () => {
    assertForEveryBoard(IDIOMS, (board) => {
      for (const { tiles, answer } of board.entries) {
        expect(new Set(tiles).size).toBe(10);
        expect(tiles).toEqual(expect.arrayContaining([...answer]));
      }
    });
  });

  it('starts from a familiar idiom', () => {
    expect(generateBoard(IDIOMS, 1, new Set(['水到渠成']))?.entries[0].answer).toBe('水到渠成');
  });

  it('starts elsewhere when the familiar idiom crosses nothing', () => {
    expect(generateBoard(IDIOMS, 1, new Set(['喧賓奪主']))).not.toBeNull();
  });
});

describe('findNewBoard', () => {
  it('takes another seed when a board has the previous layout', () => {
    const previous = findNewBoard(buildRequest())!;

    const next = findNewBoard(buildRequest({ previousBoards: [previous] }))!;

    expect(getLayoutKey(next)).not.toBe(getLayoutKey(previous));
  });

  it.each([0, 8])('returns null for %i idioms that give no board', (idiomCount) => {
    expect(findNewBoard(buildRequest({ idioms: NEGATIVE_IDIOMS.slice(0, idiomCount) }))).toBeNull();
  });

  it('prefers idioms with a meaning in the interface language', () => {
    const untranslated = NEGATIVE_IDIOMS.map((idiom) => ({ ...idiom, meaningByLang: {} }));
    const idioms = [...POSITIVE_IDIOMS, ...untranslated];

    const boards = [1, 2, 3, 4, 5].map((seed) =>
      findNewBoard(buildRequest({ idioms, createSeed: () => seed }))!,
    );

    expect(POSITIVE_IDIOMS).toEqual(
      expect.arrayContaining(boards.flatMap(listAnswers).map(getIdiom)),
    );
  });

  it('uses untranslated idioms when there are no others', () => {
    expect(findNewBoard(buildRequest({ language: 'ko' }))).not.toBeNull();
  });
});

describe('listViolations', () => {
  it.each([
    ['spacing', { row: 0, col: 4, dir: 'across' }],
    ['overlap', { row: 2, col: 4, dir: 'down' }],
    ['bounds', { row: 7, col: 5, dir: 'across' }],
    ['connectivity', { row: 7, col: 0, dir: 'across' }],
  ])('reports %s for a word at %o', (rule, placement) => {
    const words = [...buildBoard().entries, { answer: '水到渠成', ...placement }];

    expect(listViolations(words)).toContain(rule);
  });
});
