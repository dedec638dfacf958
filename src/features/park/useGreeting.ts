import { useRef, useState } from 'react';

import type { IdiomDetail } from '@/api/generated/types.gen';
import type { CharacterId } from '@/core/park/characters';
import { isIdiomVisible } from '@/core/studentFilter';
import { useKnownIdioms } from '@/features/catalog/useCatalog';
import { useSettings } from '@/storage/settings';

import { listCharacterIdioms } from './bundledIdioms';

export interface Greeting {
  characterId: CharacterId;
  idiom: IdiomDetail;
}

interface GreetingControl {
  greeting: Greeting | null;
  /** Shows the character's next idiom. Null closes the greeting. */
  selectCharacter: (characterId: CharacterId | null) => void;
}

export function useGreeting(): GreetingControl {
  const [greeting, setGreeting] = useState<Greeting | null>(null);
  const greetingCounts = useRef(new Map<CharacterId, number>());
  const knownIdioms = useKnownIdioms();
  const studentMode = useSettings((settings) => settings.studentMode);

  // The server's polarity, where the phone has it, overrides the bundled one.
  function isVisible(idiom: IdiomDetail): boolean {
    return isIdiomVisible(knownIdioms.get(idiom.id) ?? idiom, studentMode);
  }

  function selectCharacter(characterId: CharacterId | null): void {
    if (!characterId) return setGreeting(null);
    const idioms = listCharacterIdioms(characterId).filter(isVisible);
    const greetingCount = greetingCounts.current.get(characterId) ?? 0;
    greetingCounts.current.set(characterId, greetingCount + 1);
    const idiom = idioms[greetingCount % idioms.length];
    setGreeting(idiom ? { characterId, idiom } : null);
  }

  return { greeting: greeting && isVisible(greeting.idiom) ? greeting : null, selectCharacter };
}
