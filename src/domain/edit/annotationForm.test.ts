import {
  createAnnotationForm,
  parseTimeInput,
  stepFormTime,
  validateAnnotationForm,
  type AnnotationForm,
} from './annotationForm';

const FORM = { name: 'Near miss', color: '#FFD84D', startText: '0:05', endText: '0:08' };
const validateChangedForm = (changes: Partial<AnnotationForm>) =>
  validateAnnotationForm({ ...FORM, ...changes }, 59_700);

test.each([
  ['0:05', 5000],
  ['65', 65_000],
  [' 1:05.25 ', 65_250],
  ['1:05,5', 65_500],
  ['1:01:05', 3_665_000],
  ['０：０５', 5000],
  ['', null],
  ['1:60', null],
  ['-1', null],
  ['1e3', null],
  ['five', null],
])('reads the time "%s" as %s', (text, timeMs) => {
  expect(parseTimeInput(text)).toBe(timeMs);
});

test('a valid form gives event times and a name on one line', () => {
  expect(validateChangedForm({ name: '  Near\n miss ' })).toEqual({
    status: 'valid',
    input: { name: 'Near miss', color: '#FFD84D', startMs: 5000, endMs: 8000 },
  });
});

test.each(['a', '危', 'ع', '🚗', 'e\u0301'])('a name holds 40 times "%s", but not 41', (character) => {
  expect(validateChangedForm({ name: character.repeat(40) }).status).toBe('valid');
  expect(validateChangedForm({ name: character.repeat(41) })).toMatchObject({
    errors: { name: 'Use 40 characters or fewer.' },
  });
});

test.each([
  [{ name: '   ' }, { name: 'Enter a name.' }],
  [{ startText: 'x' }, { startText: 'Use a time like 0:05.' }],
  [{ endText: '0:05' }, { endText: 'End after the start.' }],
  [{ endText: '1:01' }, { endText: 'The video ends at 1:00.' }],
  [{ startText: '1:00', endText: '1:00' }, { startText: 'The video ends at 1:00.' }],
  [
    { name: '', endText: '0:01' },
    { name: 'Enter a name.', endText: 'End after the start.' },
  ],
])('reports %o beside its field', (changes, errors) => {
  expect(validateChangedForm(changes)).toEqual({ status: 'invalid', errors });
});

test('accepts the rounded duration as the end', () => {
  expect(validateChangedForm({ endText: '1:00' })).toMatchObject({ input: { endMs: 59_700 } });
});

test.each([
  [5257, '0:05.25', '0:08.25'],
  [60_000, '0:59', '1:00'],
])('a new form at %i ms covers %s to %s', (eventTimeMs, startText, endText) => {
  expect(createAnnotationForm(eventTimeMs, 60_000)).toMatchObject({ name: '', startText, endText });
});

test.each([
  ['startText', 1000, '0:06', '0:07'],
  ['endText', -1000, '0:04', '0:05'],
  ['endText', 1000, '0:05', '0:07'],
] as const)('stepping %s of 0:05 to 0:06 by %i gives %s to %s', (field, stepMs, startText, endText) => {
  expect(stepFormTime({ ...FORM, endText: '0:06' }, field, stepMs, 60_000)).toMatchObject({
    startText,
    endText,
  });
});

test('stepping stays inside the event', () => {
  const form = { ...FORM, startText: '0:00', endText: '1:00' };

  expect(stepFormTime(form, 'startText', -1000, 60_000)).toEqual(form);
  expect(stepFormTime(form, 'endText', 1000, 60_000)).toEqual(form);
});
