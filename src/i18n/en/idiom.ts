export const idiom = {};
