import { type Settings, useSettings } from '@/storage/settings';

export function downloadUri(uri: string, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = fileName;
  anchor.click();
}

/** A phone draws no ring around a focused text field. */
export function hideInputOutlines(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
}

/** A browser picks Chinese, Korean or Japanese glyph forms from the document's language. */
export function mirrorDocumentLanguage(): void {
  useSettings.subscribe(({ uiLang }: Settings) => {
    document.documentElement.lang = uiLang;
  });
}
