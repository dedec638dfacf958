import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openReportSheet } from '@/features/navigation';
import { switchOwner } from '@/storage/ownerSwitch';
import { reports } from '@/storage/reports';

import { setOnline } from '../fakes/device';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { server } from '../server/server';
import { fillReport, getDetailsField, REPORT_URL, submitReport } from './reportSteps';

function reopenSheet(subject: Parameters<typeof openReportSheet>[0] = { storyId: 'story-1' }) {
  return act(async () => openReportSheet(subject));
}

it('offers five reasons', async () => {
  await renderApp(REPORT_URL);

  expect(screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel)).toEqual([
    'Wrong idiom',
    'Wrong reading',
    'Factual error',
    'Offensive',
    'Other',
  ]);
});

it.each([
  ['storyId', 'story-1'],
  ['idiomId', '未雨綢繆'],
])('sends the reason and the text with the %s', async (name, value) => {
  await renderApp(`/sheets/report?${name}=${encodeURIComponent(value)}`);

  await submitReport('Ten, not twelve');

  await waitFor(() =>
    expect(server.reports.listReports()).toEqual([
      { id: expect.any(String), [name]: value, reason: 'factual_error', text: 'Ten, not twelve' },
    ]),
  );
});

it('closes with thanks', async () => {
  await renderApp(REPORT_URL);

  await submitReport();

  expect(screen.getByText('Thanks! We’ll look into it.')).toBeOnTheScreen();
  expect(screen.queryByText('Report a problem')).toBeNull();
});

it('says offline that the report will be sent later', async () => {
  await renderApp(REPORT_URL);
  await setOnline(false);

  await submitReport();

  expect(screen.getByText(/will be sent when you’re back online/)).toBeOnTheScreen();
});

it('asks for a missing reason', async () => {
  await renderApp(REPORT_URL);

  await pressButton('Send report');

  expect(screen.getByText('Choose a reason first.')).toBeOnTheScreen();
  expect(reports.listRecords()).toEqual([]);
});

it('refuses 301 characters and keeps them', async () => {
  await renderApp(REPORT_URL);

  await submitReport('字'.repeat(301));

  expect(screen.getByText('Shorten it to 300 characters.')).toBeOnTheScreen();
  expect(screen.getByText('301 / 300')).toBeOnTheScreen();
  expect(reports.listRecords()).toEqual([]);
});

it('accepts 300 characters outside the BMP', async () => {
  await renderApp(REPORT_URL);

  await submitReport('𠟃'.repeat(300));

  await waitFor(() =>
    expect(server.reports.listReports()).toMatchObject([{ text: '𠟃'.repeat(300) }]),
  );
});

it('removes U+0000, which the server refuses', async () => {
  await renderApp(REPORT_URL);

  await submitReport('pas\0ted');

  expect(reports.listRecords()).toMatchObject([{ text: 'pasted' }]);
});

it('queues one report on a double tap', async () => {
  await renderApp(REPORT_URL);
  await fillReport();
  const button = screen.getByRole('button', { name: 'Send report' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(reports.listRecords()).toHaveLength(1);
});

it('starts empty after a report was sent', async () => {
  await renderApp(REPORT_URL);
  await submitReport('Ten, not twelve');

  await reopenSheet();

  expect(getDetailsField()).toHaveDisplayValue('');
});

describe('after a dismissal', () => {
  beforeEach(async () => {
    await renderApp(REPORT_URL);
    await fillReport('Ten, not twelve');
    await pressButton('Close');
  });

  it('restores the reason and the text', async () => {
    await reopenSheet();

    expect(screen.getByRole('radio', { name: 'Factual error' })).toBeChecked();
    expect(getDetailsField()).toHaveDisplayValue('Ten, not twelve');
  });

  it('starts empty for another subject', async () => {
    await reopenSheet({ idiomId: '未雨綢繆' });

    expect(getDetailsField()).toHaveDisplayValue('');
  });

  it('starts empty for another owner', async () => {
    await act(() => switchOwner('guest-2'));
    await reopenSheet();

    expect(getDetailsField()).toHaveDisplayValue('');
  });
});
