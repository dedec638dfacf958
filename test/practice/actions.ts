import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { updateSettings } from '@/storage/settings';

import { pressButton } from '../interactions';
import { server } from '../server/server';
import { buildStories, IDIOMS } from './content';

export function setUpPractice() {
  // On real timers, the clock and a list's batches render outside `act`.
  jest.useFakeTimers();
  server.content.stories = buildStories(8);
  server.content.idioms = IDIOMS;
}

export async function setStudentMode(studentMode: boolean) {
  await act(() => updateSettings({ studentMode }));
}

export async function readLabels(testId: string): Promise<string[]> {
  const elements = await screen.findAllByTestId(testId);
  return elements.map(({ props }) => props.accessibilityLabel);
}

/** Returns the label of the right option, from the prompt on screen and the server's content. */
export async function findAnswer() {
  const prompt = within(await screen.findByTestId('prompt'));
  const label: string = prompt.queryByRole('img')?.props['aria-label'] ?? '';
  const { stories, idioms } = server.content;
  const storyTexts = stories.flatMap((story) => [story.positiveText, story.negativeText]);
  for (const { text, meaningByLang, examples } of idioms) {
    if (label === text) return meaningByLang.en;
    if ([...storyTexts, ...examples].includes(label.replace('（空格）', text))) return text;
    if (!label && prompt.queryByText(meaningByLang.en)) return text;
  }
  throw new Error(`no idiom answers the prompt with label "${label}"`);
}

/** Presses an option, and returns its label. */
export async function chooseOption(isCorrect: boolean) {
  const answer = await findAnswer();
  const labels = await readLabels('option');
  const index = labels.findIndex((label) => (label === answer) === isCorrect);
  await act(async () => fireEvent.press(screen.getAllByTestId('option')[index]));
  return labels[index];
}

/** Answers one question for each of `grades`, and returns the labels that were pressed. */
export async function answerQuestions(grades: boolean[]) {
  const labels: string[] = [];
  for (const isCorrect of grades) {
    labels.push(await chooseOption(isCorrect));
    await pressButton(/Continue|See results/);
  }
  return labels;
}
