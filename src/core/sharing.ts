import { listSides, type Story, type StorySide, type Tone } from './stories';

export type SideSelection = 'both' | Tone;

/** In pixels. */
export const IMAGE_WIDTH = 1080;

/**
 * In points. A capture resamples the pixels that the phone drew, so the layout is wide enough to
 * have `IMAGE_WIDTH` pixels on a 2× screen; denser screens scale down.
 */
export const LAYOUT_WIDTH = IMAGE_WIDTH / 2;

const MIN_QR_CODE_SIZE = 104;
// A side has about 4·√bytes modules, so this gives a module at least 2.5 points (5 pixels).
const QR_CODE_SIZE_FACTOR = 12;

/** A story with one side, as in student mode, ignores `selection`. */
export function selectSides(story: Story, selection: SideSelection): StorySide[] {
  if (selection === 'both') return listSides(story);
  return [story[selection] ?? story.positive];
}

/** Returns the side of the QR code of `url`, in points of the layout. */
export function computeQrCodeSize(url: string): number {
  const byteCount = new TextEncoder().encode(url).length;
  return Math.max(MIN_QR_CODE_SIZE, Math.ceil(QR_CODE_SIZE_FACTOR * Math.sqrt(byteCount)));
}
