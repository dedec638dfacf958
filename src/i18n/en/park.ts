export const park = {
  hint: 'Tap a friend to hear an idiom',
  sceneLabel: 'A Chinese garden with a pavilion, a moon gate and a bridge over a lotus pond',
  nextIdiom: 'Another idiom',
  openDetail: 'Learn more',
  announcement: '%{name} says %{idiom}',
  failure: {
    title: 'The Park can’t be shown',
    message: 'Your friends are still here. Tap a portrait below.',
  },
  characters: {
    tabbyCat: {
      name: 'Ginger the cat',
      greeting: 'Meow! Lovely spot for a nap.',
    },
    tuxedoCat: {
      name: 'Sesame the cat',
      greeting: 'Shh, I’m counting the koi.',
    },
    brownDog: {
      name: 'Lucky the dog',
      greeting: 'Woof! You can count on me.',
    },
    whiteDog: {
      name: 'Mochi the puppy',
      greeting: 'You’re here! Let’s play!',
    },
    confucius: {
      name: 'Confucius',
      greeting: 'Welcome, friend from afar!',
    },
    zhugeLiang: {
      name: 'Zhuge Liang',
      greeting: 'I knew you would come.',
    },
  },
};
