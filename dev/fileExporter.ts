import { deviceFileExporter } from '@/services/device/fileExporter';
import type { FileExporter } from '@/services/fileExporter';

import { downloadUri } from './browser';
import { isBrowser } from './runtime';

const stubFileExporter: FileExporter = {
  async exportFile({ name, mimeType, content }) {
    downloadUri(URL.createObjectURL(new Blob([content], { type: mimeType })), name);
  },
};

export const devFileExporter = isBrowser ? stubFileExporter : deviceFileExporter;
