import { LAYOUT_WIDTH } from '@/core/sharing';

export const IMAGE_GUTTER = 20;
export const PANEL_PADDING = 20;
export const PANEL_CONTENT_WIDTH = LAYOUT_WIDTH - 2 * (IMAGE_GUTTER + PANEL_PADDING);
