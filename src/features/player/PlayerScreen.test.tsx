import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { writeDrive, type EventOptions } from '../../../test/builders/writeDrive';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createFakeVideoPlayers } from '../../../test/fakeVideoPlayers';
import { importDrive } from '../../../test/support/importDrive';
import { renderScreen } from '../../../test/support/renderScreen';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createTestStore } from '../../../test/support/testServices';
import { StorageError } from '../../domain/files/storageError';
import type { PhotoPermission } from '../../services/photoLibrary';
import { getReviewStateAtom } from '../../storage/library/reviewState';
import { PlayerScreen } from './PlayerScreen';

const DRIVE: EventOptions = {
  kind: 'saved',
  segmentDurationsMs: [20_000],
  triggerEventTimeMs: 0,
  telemetry: (eventTimeMs) => ({ speedKph: 30 + eventTimeMs / 100, steeringDeg: eventTimeMs / 50 }),
};

async function renderPlayer(events: EventOptions[] = [DRIVE], permission: PhotoPermission = 'granted') {
  let monotonicMs = 0;
  const videoPlayers = createFakeVideoPlayers();
  const wakeLocks = new Set<object>();
  function keepScreenAwake() {
    const wakeLock = {};
    wakeLocks.add(wakeLock);
    return () => void wakeLocks.delete(wakeLock);
  }
  const device = { ...createFakeDevice(), keepScreenAwake };
  const extractFrame = jest.fn(async () => undefined);
  const saveFile = jest.fn(async () => undefined);
  const { store, services } = createTestStore({
    videoPlayers,
    device,
    clock: { getEpochMs: () => 0, getMonotonicMs: () => monotonicMs },
    frameExtractor: { extractFrame },
    photoLibrary: {
      getPermission: async () => permission,
      requestPermission: async () => permission,
      pickVideos: async () => [],
      saveFile,
    },
  });
  const summaries = await importDrive(store, writeDrive(createTemporaryDirectory(), events));
  const { navigationActions } = await renderScreen(PlayerScreen, store, { eventId: summaries[0]!.id });

  /** Moves the clock by 40 ms for each display frame. */
  async function advanceFrames(frameCount: number) {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      monotonicMs += 40;
      await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
    }
  }

  async function layOutPlayer() {
    const layout = { x: 0, y: 0, width: 393, height: 852 };
    await fireEvent(await screen.findByTestId('player'), 'layout', {
      nativeEvent: { layout },
    });
    await waitFor(() =>
      expect(screen.queryByLabelText(/^Speed \d/) ?? screen.getByText(/^No telemetry/)).toBeOnTheScreen(),
    );
    await advanceFrames(8);
  }

  await layOutPlayer();
  const fakes = { videoPlayers, device, wakeLocks, extractFrame, saveFile };
  return { store, services, summaries, navigationActions, advanceFrames, layOutPlayer, ...fakes };
}

function pressButton(name: string | RegExp) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

test('renders nothing but the timecode and the telemetry widgets while time passes', async () => {
  const { advanceFrames } = await renderPlayer();
  await advanceFrames(2);
  const listElements = () => screen.container.queryAll(() => true);
  const initialProps = new Map(listElements().map((element) => [element, element.props]));

  await advanceFrames(10);

  const changedTestIds = listElements()
    .filter((element) => initialProps.get(element) !== element.props)
    .map((element) => {
      let part = element;
      while (part.parent && !part.props.testID) part = part.parent;
      return part.props.testID;
    });
  expect([...new Set(changedTestIds)].sort()).toEqual([
    'playback-time',
    'telemetry-speed',
    'telemetry-steering',
    'timecode',
  ]);
});

test('plays on opening, and keeps the screen awake only until it pauses', async () => {
  const { videoPlayers, wakeLocks, advanceFrames } = await renderPlayer();
  expect([...videoPlayers.openPlayers].map((player) => player.isPlaying)).toEqual(Array(6).fill(true));
  expect(wakeLocks.size).toBe(1);

  await pressButton('Pause');
  await advanceFrames(2);

  expect(wakeLocks.size).toBe(0);
});

test('releases every player when it closes', async () => {
  const { videoPlayers } = await renderPlayer();

  await screen.unmount();

  expect(videoPlayers.openPlayers.size).toBe(0);
});

test('marks each event reviewed and opens the next one before its trigger', async () => {
  const olderEvent = { segmentDurationsMs: [30_000], triggerEventTimeMs: 25_000 };
  const { store, summaries, layOutPlayer } = await renderPlayer([
    olderEvent,
    { startLocalTime: '2026-11-15T10:00:00' },
  ]);
  const listReviewed = () => summaries.map(({ id }) => store.get(getReviewStateAtom(id)).isReviewed);
  expect(listReviewed()).toEqual([true, false]);

  await pressButton('Next event');
  await layOutPlayer();

  expect(listReviewed()).toEqual([true, true]);
  expect(screen.getByTestId('timecode')).toHaveTextContent(/^0:15/);
});

test("saves the main camera's frame at full resolution", async () => {
  const { extractFrame, saveFile } = await renderPlayer();

  await pressButton('More');
  await pressButton(/^Save frame to Photos/);

  await screen.findAllByText('Frame saved to Photos');
  expect(extractFrame).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: null, media: { uri: expect.stringMatching(/front\.mp4$/) } }),
  );
  expect(saveFile).toHaveBeenCalledWith(
    expect.stringMatching(/^temporary\/shared\/2026-11-15_09-00-00\.\d+-front\.jpg$/),
  );
});

test('links to Settings in place of saving a frame when Photos access is denied', async () => {
  const { device } = await renderPlayer([DRIVE], 'denied');

  await pressButton('More');
  expect(screen.queryByText('Save frame to Photos')).toBeNull();
  await pressButton(/^Allow Photos access/);

  expect(device.openSystemSettings).toHaveBeenCalled();
});

test('opens Share evidence at the current time', async () => {
  const { summaries, navigationActions } = await renderPlayer();

  await pressButton('More');
  await pressButton(/^Share evidence/);

  const params = { eventId: summaries[0]!.id, eventTimeMs: expect.any(Number) };
  expect(navigationActions).toMatchObject([{ payload: { name: 'Evidence', params } }]);
});

test('shows a cut that cannot be saved as a failure, and adds no band', async () => {
  const { services } = await renderPlayer();
  await pressButton('Director');
  services.keyValueStore.setString = () => {
    throw new StorageError('diskFull', 'no space');
  };

  await pressButton('Cut to Back');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.queryByTestId('director-band')).toBeNull();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('moves and deletes a cut with a screen reader', async () => {
  const { advanceFrames } = await renderPlayer();
  await pressButton('Director');
  await pressButton('Cut to Back');
  const runAction = (element: Parameters<typeof fireEvent>[0], actionName: string) =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await runAction(screen.getByRole('slider', { name: 'Timeline' }), 'increment');
  await runAction(screen.getByRole('slider', { name: 'Timeline' }), 'increment');
  await advanceFrames(2);

  for (let stepCount = 0; stepCount < 3; stepCount += 1) {
    await runAction(screen.getByRole('slider', { name: 'Start of the Back cut' }), 'increment');
  }
  await runAction(screen.getByRole('button', { name: 'Back · 0:01 to 0:20' }), 'delete');

  expect(screen.queryByTestId('director-band')).toBeNull();
});

test('labels the stills and says why when a decoder is refused', async () => {
  const { videoPlayers, advanceFrames } = await renderPlayer();

  await act(async () => [...videoPlayers.openPlayers].at(-1)!.listener.onError('decoderUnavailable'));
  await advanceFrames(12);

  expect(screen.getByRole('button', { name: 'Right repeater camera, still' })).toBeOnTheScreen();
  expect(screen.getByText(/can't play every camera at once/)).toBeOnTheScreen();
});
