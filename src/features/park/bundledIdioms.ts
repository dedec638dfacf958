import type { IdiomDetail } from '@/api/generated/types.gen';
import { zAlternateReading } from '@/api/generated/zod.gen';
import type { CharacterId } from '@/core/park/characters';

// The readings are from 教育部《成語典》. The meanings and examples are model-written.
import entriesByCharacter from './idioms.json';

type Entry = (typeof entriesByCharacter)[CharacterId][number];

function buildIdiomDetail(entry: Entry): IdiomDetail {
  return {
    ...entry,
    id: entry.text,
    alternateReadings: entry.alternateReadings.map((reading) => zAlternateReading.parse(reading)),
    senses: [{ meaning: entry.meaning, usage: null }],
    polarity: 'positive',
    polaritySource: 'model',
    exampleSource: 'model',
    dictionary: 'quebao',
    dictRef: '鵲報自編釋義，讀音依教育部《成語典》',
    dictionaryVersion: '',
    definition: null,
    originSource: null,
    originStory: null,
    commonErrorNote: null,
    mainEntryId: null,
    otherMainEntryIds: [],
    synonyms: [],
    antonyms: [],
  };
}

export const BUNDLED_IDIOMS: ReadonlyMap<string, IdiomDetail> = new Map(
  Object.values(entriesByCharacter)
    .flat()
    .map((entry) => [entry.text, buildIdiomDetail(entry)]),
);

export function listCharacterIdioms(characterId: CharacterId): IdiomDetail[] {
  return entriesByCharacter[characterId].map(buildIdiomDetail);
}
