import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'jotai';
import { buildEventData, composeReferenceFrame } from '../../../test/builders/buildEventData';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import { createTestStore } from '../../../test/support/testServices';
import { addMask } from '../../domain/edit/editMasks';
import { setLayout } from '../../domain/edit/editStyle';
import { LAYOUT } from '../../domain/edit/layout';
import { getProject, saveProjectAtom } from '../../storage/edit/projects';
import { useProjectHistory } from './useProjectHistory';

const firstTimeline = buildTimeline({ sourceEventId: 'first' });
const secondTimeline = buildTimeline({ sourceEventId: 'second', startLocalTime: '2026-11-15T09:01:00' });
const mergedTimeline = buildTimeline({ sourceEventId: 'first', segmentDurationsMs: [60_000, 60_000] });
mergedTimeline.segments[1]!.sourceEventId = 'second';

test('keeps the mask of an event that is merged in while the editor is open', async () => {
  const { store } = createTestStore();
  const secondProject = getProject(store.get, secondTimeline);
  const [source] = composeReferenceFrame(secondProject, buildEventData({ timeline: secondTimeline })).sources;
  store.set(saveProjectAtom, secondTimeline, addMask(secondProject, secondTimeline, 'plate', source!, 0));
  const { result, rerender } = await renderHook(useProjectHistory, {
    initialProps: firstTimeline,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });

  await rerender(mergedTimeline);
  await act(() => result.current.commitEdit((project) => setLayout(project, LAYOUT.sixGrid)));

  expect(getProject(store.get, mergedTimeline)).toMatchObject({ layoutId: 8, masks: [{ id: 'plate' }] });
});
