export const crossword = {};
