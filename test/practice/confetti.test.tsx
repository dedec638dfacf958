import { fireEvent, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Confetti } from '@/ui/Confetti';

function renderConfetti() {
  render(<Confetti />);
  return screen.queryByTestId('confetti', { includeHiddenElements: true });
}

it('bursts once its size is known', () => {
  const confetti = renderConfetti()!;

  fireEvent(confetti, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });

  expect(confetti).not.toBeEmptyElement();
});

it('takes no touches', () => {
  expect(renderConfetti()).toHaveStyle({ pointerEvents: 'none' });
});

it('is absent under reduced motion', () => {
  jest.mocked(useReducedMotion).mockReturnValueOnce(true);

  expect(renderConfetti()).toBeNull();
});
