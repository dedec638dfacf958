import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../interactions';

export const REPORT_URL = '/sheets/report?storyId=story-1';

export function getDetailsField() {
  return screen.getByLabelText('Details (optional)');
}

export async function fillReport(text = '') {
  await pressControl('radio', 'Factual error');
  fireEvent.changeText(getDetailsField(), text);
}

export async function submitReport(text = '') {
  await fillReport(text);
  await pressButton('Send report');
}
