import { act, fireEvent, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { useReducedMotion } from 'react-native-reanimated';

// On a cold cache, transforming three inside the first test can exceed its timeout.
import '@/features/park/scene/gardenRenderer';
import { updateSettings } from '@/storage/settings';

import { setAppState } from '../fakes/device';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { createFakeGl } from './fakeGl';

const FAILURE_TITLE = 'The Park can’t be shown';
const NodeFinalizationRegistry = FinalizationRegistry;
const REFRESH_COUNT = 3;
const frameCallbacks = new Set();

async function refreshDisplay() {
  for (let index = 0; index < REFRESH_COUNT; index++) {
    const callbacks = [...frameCallbacks];
    frameCallbacks.clear();
    await act(async () => callbacks.forEach((callback) => callback(Date.now())));
  }
}

/** Returns the number of frames that `gl` presents in the next REFRESH_COUNT display refreshes. */
async function countFrames(gl) {
  gl.endFrameEXP.mockClear();
  await refreshDisplay();
  return gl.endFrameEXP.mock.calls.length;
}

async function attachContext(gl) {
  fireEvent(screen.UNSAFE_getByType(GLView), 'contextCreate', gl);
  await refreshDisplay();
}

async function openGarden(gl) {
  await renderApp('/park');
  fireEvent(screen.getByTestId('park-viewport'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 657 } },
  });
  await attachContext(gl);
}

let gl;

beforeAll(() => {
  // A callback serves as its own request id.
  globalThis.requestAnimationFrame = (callback) => {
    frameCallbacks.add(callback);
    return callback;
  };
  globalThis.cancelAnimationFrame = (callback) => frameCallbacks.delete(callback);
});

beforeEach(() => {
  frameCallbacks.clear();
  gl = createFakeGl();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(() => {
  globalThis.FinalizationRegistry = NodeFinalizationRegistry;
});

it('draws continuously with no DOM and only the calls that expo-gl supports', async () => {
  await openGarden(gl);

  expect(await countFrames(gl)).toBe(REFRESH_COUNT);
});

it('draws on an engine without FinalizationRegistry', async () => {
  delete globalThis.FinalizationRegistry;

  await openGarden(gl);

  expect(await countFrames(gl)).toBe(REFRESH_COUNT);
});

it('stops drawing in the background', async () => {
  await openGarden(gl);

  await setAppState('background');

  expect(await countFrames(gl)).toBe(0);
});

it('resumes drawing in the foreground', async () => {
  await openGarden(gl);
  await setAppState('background');

  await setAppState('active');

  expect(await countFrames(gl)).toBe(REFRESH_COUNT);
});

it('stops drawing while another tab is shown', async () => {
  await openGarden(gl);

  await pressControl('tab', 'Favorites');

  expect(await countFrames(gl)).toBe(0);
});

it('draws no frame without input under reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  await openGarden(gl);

  expect(await countFrames(gl)).toBe(0);
});

it('draws one frame for a selection under reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await openGarden(gl);

  await pressButton('Confucius');

  expect(await countFrames(gl)).toBe(1);
});

it('frees every buffer on unmount', async () => {
  await openGarden(gl);
  expect(gl.buffers.size).toBeGreaterThan(0);

  screen.unmount();

  expect(gl.buffers.size).toBe(0);
});

it('moves every buffer to a context that replaces the first', async () => {
  await openGarden(gl);
  const bufferCount = gl.buffers.size;
  const nextGl = createFakeGl();

  await attachContext(nextGl);

  expect([gl.buffers.size, nextGl.buffers.size]).toEqual([0, bufferCount]);
});

it('does not fail on a context that Android destroyed before a theme change', async () => {
  await openGarden(gl);
  gl.isDestroyed = true;

  await act(() => updateSettings({ themeMode: 'dark' }));
  await refreshDisplay();

  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

describe('when a shader fails to link', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await openGarden(createFakeGl({ getProgramParameter: () => false }));
  });

  it('says that the garden cannot be shown', () => {
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('draws after a retry', async () => {
    await pressButton('Try again');

    await attachContext(gl);

    expect(await countFrames(gl)).toBe(REFRESH_COUNT);
  });
});
