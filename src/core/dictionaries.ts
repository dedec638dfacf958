import type { DictionaryName } from '@/api/generated/types.gen';

export const DICTIONARY_LICENSE = 'CC BY-ND 3.0 TW';
export const DICTIONARY_TERMS_URL =
  'https://language.moe.gov.tw/001/Upload/Files/site_content/M0001/respub/index.html';

const IDIOM_DICTIONARY = { title: '《成語典》', url: 'http://dict.idioms.moe.edu.tw/' };
const MINISTRY_DICTIONARIES: Record<DictionaryName, { title: string; url: string }> = {
  idioms: IDIOM_DICTIONARY,
  concised: { title: '《國語辭典簡編本》', url: 'http://dict.concised.moe.edu.tw/' },
  // A `quebao` entry takes only its readings from the ministry.
  quebao: IDIOM_DICTIONARY,
};

export function formatDictionaryTitle(dictionary: DictionaryName): string {
  return `教育部${MINISTRY_DICTIONARIES[dictionary].title}`;
}

/** The license prescribes this wording, so it is not translated. */
export function formatCreditLine(dictionary: DictionaryName, version: string | undefined): string {
  const { title, url } = MINISTRY_DICTIONARIES[dictionary];
  const versionText = version ? `（版本編號：${version}）` : '';
  return `中華民國教育部（Ministry of Education, R.O.C.）。${title}${versionText}網址：${url}`;
}
