import { act, fireEvent, screen } from '@testing-library/react-native';

import { discardedNotes } from '@/storage/discardedNotes';
import { favorites } from '@/storage/favorites';
import { getOwnerId } from '@/storage/owner';
import { createGuestId, switchOwner } from '@/storage/ownerSwitch';
import { updateSettings } from '@/storage/settings';

import { buildFavorite } from '../builders';
import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { setAppState } from '../fakes/device';
import { pressButton } from '../interactions';
import { resetProcessState } from '../processState';
import { renderApp, restartApp } from '../renderApp';
import { ENTRY, ENTRY_PATH, installFakeTimeouts, openEntry } from './fixtures';

const LONG_NOTE = '字'.repeat(1001);

const getField = () => screen.getByLabelText('My note');
const getFavorite = () => favorites.getRecord(ENTRY.id);

function typeNote(text: string) {
  return act(async () => fireEvent.changeText(getField(), text));
}

async function saveNote(text: string) {
  await typeNote(text);
  await screen.findByText('Saved');
}

function receiveSyncedNote(note: string) {
  return act(() => favorites.putRecords([buildFavorite({ idiomId: ENTRY.id, note })]));
}

function storeDiscardedNote(note: string) {
  return act(() => discardedNotes.putRecords([{ idiomId: ENTRY.id, note, updatedAt: 500 }]));
}

beforeEach(() => openEntry());

describe('saving', () => {
  it('stars the idiom at the first keystroke', async () => {
    await typeNote('a');

    expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
  });

  it('does not star the idiom for whitespace', async () => {
    await typeNote(' \n');
    await pressButton('Back');

    expect(getFavorite()).toBeUndefined();
  });

  it('saves when typing pauses', async () => {
    await saveNote('kitchen');

    expect(getFavorite()?.note).toBe('kitchen');
  });

  it.each([
    ['the user leaves', () => pressButton('Back')],
    ['the app goes to the background', () => setAppState('background')],
  ])('saves at once when %s', async (_description, leaveScreen) => {
    installFakeTimeouts();
    await typeNote('kitchen');

    await leaveScreen();

    expect(getFavorite()?.note).toBe('kitchen');
  });

  it('does not rewrite the field when it saves, which would break composition', async () => {
    await saveNote('ㄔㄨ');

    expect(getField().props.defaultValue).toBe('');
  });

  it('keeps the typed text when a theme change resets the native field', async () => {
    await receiveSyncedNote('kitchen');
    await saveNote('kitchen sink');

    await act(() => updateSettings({ themeMode: 'dark' }));

    expect(getField().props.defaultValue).toBe('kitchen sink');
  });

  it('keeps the star when the note is erased', async () => {
    await receiveSyncedNote('kitchen');

    await typeNote('');
    await pressButton('Back');

    expect(getFavorite()).toMatchObject({ note: '', deleted: false });
  });

  it('recovers the last keystrokes after the process is killed', async () => {
    await typeNote('kitchen');
    const rowsAtExit = fakeAsyncStorage.rows;
    screen.unmount();
    await resetProcessState();
    fakeAsyncStorage.rows = rowsAtExit;

    await renderApp(ENTRY_PATH);
    await screen.findByText('Saved');

    expect(getFavorite()?.note).toBe('kitchen');
  });

  it('says that the note is not saved when the disk refuses it', async () => {
    fakeAsyncStorage.remainingWriteCount = 0;

    await typeNote('kitchen');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  });
});

describe('length limit', () => {
  it('counts a character outside the BMP as one', async () => {
    await saveNote('𠟃'.repeat(1000));

    expect(getFavorite()?.note).toBe('𠟃'.repeat(1000));
  });

  it('warns about text over the limit', async () => {
    await typeNote(LONG_NOTE);

    expect(screen.getByText(/over 1000 characters/)).toBeOnTheScreen();
  });

  it('keeps the saved note while the text is over the limit', async () => {
    await receiveSyncedNote('kitchen');

    await typeNote(LONG_NOTE);
    await pressButton('Back');

    expect(getFavorite()?.note).toBe('kitchen');
  });

  it('keeps text over the limit whole across a restart', async () => {
    await typeNote(LONG_NOTE);

    await restartApp(ENTRY_PATH);

    expect(await screen.findByDisplayValue(LONG_NOTE)).toBeOnTheScreen();
  });
});

describe('star', () => {
  it('clears the field when it is removed', async () => {
    await typeNote('kitchen');

    await pressButton('Remove from favorites');

    expect(getField()).toHaveDisplayValue('');
  });

  it('restores the last keystrokes on undo', async () => {
    await typeNote('kitchen');
    await pressButton('Remove from favorites');

    await pressButton('Undo');

    expect(getField()).toHaveDisplayValue('kitchen');
  });
});

describe('sync', () => {
  it('shows a note that arrives while the field is idle', async () => {
    await saveNote('from this phone');

    await receiveSyncedNote('from the tablet');

    expect(getField()).toHaveDisplayValue('from the tablet');
  });

  it('keeps the typed text and offers a note that arrives during typing', async () => {
    await typeNote('from this phone');

    await receiveSyncedNote('from the tablet');

    expect(await screen.findByText('from the tablet')).toBeOnTheScreen();
    expect(getFavorite()?.note).toBe('from this phone');
  });
});

describe('owner change', () => {
  it('gives the next owner none of the typed text', async () => {
    await typeNote('private');

    await act(() => switchOwner(createGuestId()));
    expect(getField()).toHaveDisplayValue('');
    await pressButton('Back');

    expect(getFavorite()).toBeUndefined();
  });

  it('keeps the typed text for its owner', async () => {
    const ownerId = getOwnerId();
    await typeNote('private');
    await act(() => switchOwner(createGuestId()));

    await act(() => switchOwner(ownerId));

    expect(getField()).toHaveDisplayValue('private');
  });
});

describe('discarded note', () => {
  beforeEach(() => storeDiscardedNote('older'));

  it('is appended to the current note', async () => {
    await receiveSyncedNote('newer');

    await pressButton('Restore');

    expect(getFavorite()?.note).toBe('newer\n\nolder');
  });

  it('stars an idiom whose favorite was deleted', async () => {
    await pressButton('Restore');

    expect(getFavorite()).toMatchObject({ note: 'older', deleted: false });
  });

  it('is no longer offered once restored', async () => {
    await pressButton('Restore');

    expect(screen.queryByText('Another version of this note')).toBeNull();
  });

  it('becomes a draft with the current note when both exceed the limit', async () => {
    const fullNote = '字'.repeat(1000);
    await receiveSyncedNote(fullNote);

    await pressButton('Restore');

    expect(getField()).toHaveDisplayValue(`${fullNote}\n\nolder`);
  });

  it('is offered again when its deletion is undone', async () => {
    await pressButton('Delete');
    expect(screen.queryByText('older')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('older')).toBeOnTheScreen();
  });
});
