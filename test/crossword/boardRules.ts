// Checks a layout cell by cell, sharing no code with the generator. The benchmark uses it too.
interface Word {
  answer: string;
  row: number;
  col: number;
  dir: string;
}

interface Cell {
  row: number;
  col: number;
  character: string;
}

function listWordCells({ answer, row, col, dir }: Word): Cell[] {
  return Array.from(answer, (character, offset) =>
    dir === 'down' ? { character, row: row + offset, col } : { character, row, col: col + offset },
  );
}

function getDistance(first: Cell, second: Cell): number {
  return Math.abs(first.row - second.row) + Math.abs(first.col - second.col);
}

function getRelation(first: Word, second: Word): 'apart' | 'touching' | 'crossing' | 'conflict' {
  const pairs = listWordCells(first).flatMap((cell) =>
    listWordCells(second).map((other) => ({ cell, other, distance: getDistance(cell, other) })),
  );
  const shared = pairs.find(({ distance }) => distance === 0);
  if (!shared) return pairs.some(({ distance }) => distance === 1) ? 'touching' : 'apart';
  const isCrossing = first.dir !== second.dir && shared.cell.character === shared.other.character;
  return isCrossing ? 'crossing' : 'conflict';
}

function isConnected(words: readonly Word[]): boolean {
  const reached = new Set(words.slice(0, 1));
  for (const word of reached) {
    for (const other of words) if (getRelation(word, other) === 'crossing') reached.add(other);
  }
  return reached.size === words.length;
}

/** Returns the names of the rules that `words` break. */
export function listViolations(words: readonly Word[]): string[] {
  const coordinates = words.flatMap(listWordCells).flatMap(({ row, col }) => [row, col]);
  const relations = words.flatMap((word, index) =>
    words.slice(0, index).map((other) => getRelation(word, other)),
  );
  const results = {
    wordCount: words.length >= 5 && words.length <= 8,
    wordLength: words.every((word) => listWordCells(word).length === 4),
    uniqueness: new Set(words.map(({ answer }) => answer)).size === words.length,
    bounds: coordinates.every((coordinate) => coordinate >= 0 && coordinate < 8),
    overlap: !relations.includes('conflict'),
    spacing: !relations.includes('touching'),
    connectivity: isConnected(words),
  };
  return Object.entries(results).flatMap(([rule, isMet]) => (isMet ? [] : rule));
}
