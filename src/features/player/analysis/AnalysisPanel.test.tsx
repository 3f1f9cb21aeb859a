import { fireEvent, screen } from '@testing-library/react-native';
import type { TelemetryScript } from '../../../../test/builders/buildClip';
import { renderStudyPanel } from '../../../../test/support/renderStudyPanel';
import { AnalysisPanel } from './AnalysisPanel';

const telemetry: TelemetryScript = (timeMs) => ({
  speedKph: timeMs === 2000 ? 72 : 36,
  ax: timeMs / 10_000,
  ay: timeMs >= 5000 && timeMs < 5500 ? 9.81 : 0,
  assistState: timeMs < 3300 ? 'selfDriving' : 'off',
});

test('shows the figures of the drive', async () => {
  await renderStudyPanel(AnalysisPanel, { telemetry });

  expect(screen.getByLabelText('Distance, 0.1 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Smoothness 78 out of 100, Good')).toBeOnTheScreen();
  expect(screen.getByLabelText('Self-driving, 33% of the time')).toBeOnTheScreen();
});

test.each([
  ['Hard braking at 0:05, 36 to 36 km/h in 0.5 s, Peak 1.00 g', 5000],
  ['Top speed at 0:02, 72 km/h', 2000],
  ['Peak G-force 1.00 g at 0:05', 5400],
])('"%s" seeks to %i ms', async (name, eventTimeMs) => {
  const { playback } = await renderStudyPanel(AnalysisPanel, { telemetry });
  await fireEvent.press(screen.getByRole('button', { name }));

  expect(playback.seek).toHaveBeenCalledWith(eventTimeMs);
});

test('names the assist state only while it is on', async () => {
  const { setEventTime } = await renderStudyPanel(AnalysisPanel, { telemetry });
  const initialCount = screen.getAllByText('Self-driving').length;
  await setEventTime(3300);

  expect(screen.getAllByText('Self-driving')).toHaveLength(initialCount - 1);
});

test('says so if there was no hard braking', async () => {
  await renderStudyPanel(AnalysisPanel, { telemetry: () => ({}) });

  expect(screen.getByText('No hard braking')).toBeOnTheScreen();
});

test('says so if there is no telemetry', async () => {
  await renderStudyPanel(AnalysisPanel, {});

  expect(screen.getByText('No telemetry in this clip')).toBeOnTheScreen();
});

test('a new frame renders only the G-force bubble and its figure', async () => {
  const { setEventTime } = await renderStudyPanel(AnalysisPanel, { telemetry });
  await setEventTime(3400);
  const renderedElements = await setEventTime(3900);

  expect(screen.getByText('0.04')).toBeOnTheScreen();
  expect(renderedElements.map((element) => element.type)).toEqual([
    expect.stringContaining('RNSVGSvgView'),
    'RNSVGGroup',
    'RNSVGPath',
    'RNSVGCircle',
    'RNSVGCircle',
  ]);
});
