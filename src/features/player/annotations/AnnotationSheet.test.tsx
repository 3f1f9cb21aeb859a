import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderStudyPanel } from '../../../../test/support/renderStudyPanel';
import { getAnnotationsAtom, saveAnnotationAtom } from '../../../storage/edit/annotations';
import { Button } from '../../../ui/Button';
import { AnnotationSheet, type AnnotationSelection } from './AnnotationSheet';

function SheetHost({ event, playback }) {
  const [selection, setSelection] = useState<AnnotationSelection | null>(null);
  return (
    <>
      <Button label="Annotate" onPress={() => setSelection({ annotationId: null })} />
      <AnnotationSheet
        timeline={event.timeline}
        playback={playback}
        selection={selection}
        onClose={() => setSelection(null)}
      />
    </>
  );
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const typeName = (name: string) => fireEvent.changeText(screen.getByLabelText('Name'), name);

async function openSheet() {
  const result = await renderStudyPanel(SheetHost, {});
  await result.setEventTime(4250);
  await pressButton('Annotate');
  return { ...result, getAnnotations: () => result.store.get(getAnnotationsAtom(result.event.timeline)) };
}

test('pauses, and saves an annotation of 3 s from the playhead', async () => {
  const { playback, getAnnotations } = await openSheet();
  await typeName('Near miss');
  await fireEvent.press(screen.getByRole('radio', { name: 'Blue' }));
  await pressButton('Save');

  expect(playback.pause).toHaveBeenCalled();
  expect(getAnnotations()).toMatchObject([
    { name: 'Near miss', color: '#6FC3FF', startMs: 4250, endMs: 7250 },
  ]);
});

test('shows an error only after Save, and saves nothing', async () => {
  const { getAnnotations } = await openSheet();
  expect(screen.queryByText('Enter a name.')).toBeNull();
  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(getAnnotations()).toEqual([]);
});

test('shows the frame of a stepped time', async () => {
  const { playback } = await openSheet();
  await pressButton('End one second later');

  expect(playback.seek).toHaveBeenCalledWith(8250);
});

test('asks before it discards typed text', async () => {
  await openSheet();
  await typeName('Near miss');
  await pressButton('Close New annotation');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Near miss', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('keeps the text and says so if the save fails', async () => {
  const { services } = await openSheet();
  jest.spyOn(services.keyValueStore, 'setString').mockImplementation(() => {
    throw new Error('write failed');
  });
  await typeName('Near miss');
  await pressButton('Save');

  expect(screen.getAllByText("Couldn't save that change. Try again.")).not.toHaveLength(0);
  expect(screen.getByDisplayValue('Near miss')).toBeOnTheScreen();
});

test('edits an annotation from the list', async () => {
  const { store, event, getAnnotations } = await openSheet();
  await act(() =>
    store.set(saveAnnotationAtom, event.timeline, null, {
      name: 'Cyclist',
      color: '#FFD84D',
      startMs: 1000,
      endMs: 2000,
    }),
  );
  await pressButton('Show all (1)');
  await pressButton('Cyclist, 0:01 to 0:02');
  await typeName('Two cyclists');
  await pressButton('Save');

  expect(getAnnotations()).toMatchObject([{ name: 'Two cyclists', startMs: 1000, endMs: 2000 }]);
});
