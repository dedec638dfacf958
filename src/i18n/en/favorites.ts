export const favorites = {
  searchPlaceholder: 'Idiom, pinyin or note',
  remove: 'Remove from favorites',
  removed: 'Removed %{idiom}',
  removedWithNote: 'Removed %{idiom} and its note',
  export: 'Export as CSV',
  exportFailed: 'The file couldn’t be exported.',
  empty: {
    title: 'No favorites yet',
    message: 'Tap the star on an idiom to keep it here, with your own notes.',
    action: 'Find an idiom',
  },
  noMatch: {
    title: 'No matching favorites',
    message: 'It may be in the dictionary.',
    action: 'Search the dictionary',
  },
};
