import { formatFavoritesCsv } from '@/core/favoritesCsv';

import { POSITIVE_IDIOM } from '../builders';

function formatWithNote(note: string) {
  return formatFavoritesCsv([{ idiomId: '未雨綢繆', idiom: POSITIVE_IDIOM, note }], 'en');
}

it('starts with a byte order mark and Anki’s separator header', () => {
  expect(formatWithNote('')).toMatch(/^\uFEFF#separator:Comma\r\n#html:false\r\n/);
});

it('writes the readings, the meanings and the note in one row', () => {
  expect(formatWithNote('móu')).toContain(
    '"未雨綢繆","ㄨㄟˋ ㄩˇ ㄔㄡˊ ㄇㄡˊ","wèi yǔ chóu móu","事情發生以前，先做好準備。","To get ready before trouble comes.","móu"\r\n',
  );
});

it('keeps quotes, commas and line breaks inside the cell', () => {
  expect(formatWithNote('a "b",\nc')).toContain(',"a ""b"",\nc"\r\n');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '＝1'])('keeps the note %j as text', (note) => {
  expect(formatWithNote(note)).toContain(`,"'${note}"`);
});
