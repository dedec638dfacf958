import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { ko } from '@/i18n/ko';
import { zhHant } from '@/i18n/zh-Hant';

function listPlaceholders(messages, path = ''): string[] {
  if (typeof messages === 'string')
    return (messages.match(/%\{\w+\}/g) ?? []).map((name) => path + name);
  if ('one' in messages) return listPlaceholders(messages.other, path);
  return Object.entries(messages).flatMap(([key, value]) =>
    listPlaceholders(value, `${path}${key}.`),
  );
}

it.each(Object.entries({ 'zh-Hant': zhHant, ko, ja }))(
  'uses no placeholder in %s that English lacks',
  (_language, messages) => {
    const knownPlaceholders = new Set(listPlaceholders(en));

    expect(listPlaceholders(messages).filter((name) => !knownPlaceholders.has(name))).toEqual([]);
  },
);
