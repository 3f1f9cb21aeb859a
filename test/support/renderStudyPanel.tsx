import { act, screen } from '@testing-library/react-native';
import { atom } from 'jotai';
import type { ReactNode } from 'react';
import { makeMutable } from 'react-native-reanimated';
import type { Playback } from '../../src/components/playback/playback';
import type { Services } from '../../src/services/services';
import { requireOpenedEventAtom, type OpenedEvent } from '../../src/storage/library/openedEvent';
import { settingsAtom } from '../../src/storage/preferences/settings';
import { getEventTelemetryAtom } from '../../src/storage/telemetry/eventTelemetry';
import { writeDrive, type EventOptions } from '../builders/writeDrive';
import { importDrive } from './importDrive';
import { renderScreen } from './renderScreen';
import { createTemporaryDirectory } from './temporaryDirectory';
import { createTestStore } from './testServices';

type PanelComponent = (props: { event: OpenedEvent; playback: Playback }) => ReactNode;

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 370, height: 300 } } };

const listElements = () => screen.root!.queryAll(() => true);

/** Renders a part of the player for a 10 s event whose telemetry has loaded, with a clock that the test moves. */
export async function renderStudyPanel(
  Panel: PanelComponent,
  options: EventOptions,
  overrides: Partial<Services> = {},
) {
  const { store, services } = createTestStore(overrides);
  store.set(settingsAtom, { distanceUnit: 'kilometer' });
  const getClipOverrides = () => ({ frameRate: 10, isFrameRateVariable: false });
  const drive = writeDrive(createTemporaryDirectory(), [
    { kind: 'saved', cameras: ['front'], segmentDurationsMs: [10_000], getClipOverrides, ...options },
  ]);
  const [{ id }] = await importDrive(store, drive);
  const event = await store.set(requireOpenedEventAtom, id);
  await new Promise<void>((resolve) => store.sub(getEventTelemetryAtom(event.timeline), resolve));

  const eventTimeAtom = atom(0);
  const playback = {
    eventTimeAtom,
    eventTimeValue: makeMutable(0),
    getEventTimeMs: () => store.get(eventTimeAtom),
    getTimeline: () => event.timeline,
    seek: jest.fn(),
    pause: jest.fn(),
  };
  await renderScreen(() => <Panel event={event} playback={playback as unknown as Playback} />, store);
  await act(() =>
    listElements().forEach((element) => element.type === 'View' && element.props.onLayout?.(LAYOUT_EVENT)),
  );

  /** Returns the host elements that received new props. */
  async function setEventTime(eventTimeMs: number) {
    const previousProps = new Map(listElements().map((element) => [element, element.props]));
    await act(() => store.set(eventTimeAtom, eventTimeMs));
    return listElements().filter((element) => element.props !== previousProps.get(element));
  }

  return { store, services, event, playback, setEventTime };
}
