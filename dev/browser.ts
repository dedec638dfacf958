import { type Settings, useSettings } from '@/storage/settings';

export function downloadUri(uri: string, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = fileName;
  anchor.click();
}

/** A browser picks Chinese, Korean or Japanese glyph forms from the document's language. */
export function mirrorDocumentLanguage(): void {
  useSettings.subscribe(({ uiLang }: Settings) => {
    document.documentElement.lang = uiLang;
  });
}
