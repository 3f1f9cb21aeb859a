import { buildSummaryData } from '../../../../test/builders/buildSummaryData';
import { renderSummary } from './renderSummary';
import type { SummaryData } from './summaryData';

function renderText(overrides: Partial<SummaryData> = {}) {
  return renderSummary(buildSummaryData(overrides))
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

test.each([
  'Broadway, Oakland',
  'Sun, Nov 15, 2026 · 09:00:00 to 09:01:00',
  'Reason Honk (Saved)',
  'Trigger 09:00:45',
  'UTC−08:00',
  'Source USB drive “TESLADRIVE”',
  'Top speed 70 km/h',
  '1 09:00:40 39 to 44 km/h in 2.0 s, peak 0.51 g',
  'The hashes cover the files as imported',
  'overwrites four bytes of some clips',
])('states "%s"', (expectedText) => {
  expect(renderText()).toContain(expectedText);
});

test('says that there is no speed data, and gives the position of event.json', () => {
  const text = renderText({ track: [] });

  expect(text).toContain('No speed or braking data');
  expect(text).toContain('37.80000, -122.27000');
  expect(text).not.toContain('telemetry.csv');
});

test('says that the trigger is outside the range', () => {
  expect(renderText({ range: { startMs: 0, endMs: 44_000 } })).toContain(
    '09:00:45 (outside this time range)',
  );
});

test('escapes every text that a user or a file supplies', () => {
  const text = '"><img src=x>';
  const { info } = buildSummaryData();

  const markup = renderSummary(
    buildSummaryData({
      info: { ...info!, city: text, street: text, reason: text },
      origins: [{ kind: 'hub', name: text }],
      annotations: [{ id: 'id', name: text, color: text, startMs: 0, endMs: 1000 }],
    }),
  );

  expect(markup).not.toContain('<img');
  expect(markup.match(/&#34;&#62;&#60;img src=x&#62;/g)).toHaveLength(5);
});
