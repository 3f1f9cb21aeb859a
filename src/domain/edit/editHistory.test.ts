import { createHistory, recordEdit, redoEdit, undoEdit } from './editHistory';

const history = recordEdit(createHistory({ step: 0 }), { step: 1 });

test('redo restores what undo took back', () => {
  expect(undoEdit(history).present).toEqual({ step: 0 });
  expect(redoEdit(undoEdit(history))).toEqual(history);
});

test('an edit after an undo discards the redo steps', () => {
  expect(recordEdit(undoEdit(history), { step: 2 })).toEqual({
    past: [{ step: 0 }],
    present: { step: 2 },
    future: [],
  });
});

test('an edit that changes nothing is no undo step', () => {
  expect(recordEdit(history, { step: 1 })).toBe(history);
});

test('keeps the last 100 steps', () => {
  const longHistory = Array.from({ length: 150 }, (_, index) => ({ step: index + 2 })).reduce(
    recordEdit,
    history,
  );

  expect([longHistory.past.length, longHistory.past[0]]).toEqual([100, { step: 51 }]);
});
