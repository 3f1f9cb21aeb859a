import { createFakeNativeEvents } from '../../../test/fakeNativeEvents';
import { createNativeVideoExporter } from './nativeVideoExporter';

function startRender(functions, signal = new AbortController().signal) {
  const exporter = createNativeVideoExporter({ ...createFakeNativeEvents(), ...functions }, async () => []);
  return exporter.renderSegment({ frameCount: 3 }, jest.fn(), signal);
}

test('sends the plan as JSON', async () => {
  const renderSegment = jest.fn();

  await startRender({ renderSegment });

  expect(renderSegment).toHaveBeenCalledWith(1, '{"frameCount":3}');
});

test('classifies a full disk', async () => {
  const renderSegment = () => Promise.reject(new Error('AVFoundationErrorDomain -11807: Disk Full'));

  await expect(startRender({ renderSegment })).rejects.toMatchObject({ code: 'diskFull' });
});

test('leaves a codec error unclassified', async () => {
  const error = new Error('AVFoundationErrorDomain -11847: Operation Interrupted');

  await expect(startRender({ renderSegment: () => Promise.reject(error) })).rejects.toBe(error);
});

test('cancels the native render when the signal is aborted', async () => {
  const controller = new AbortController();
  let rejectRender;
  const rendering = startRender(
    {
      renderSegment: () => new Promise((_resolve, reject) => (rejectRender = reject)),
      cancelRender: () => rejectRender(new Error('NSCocoaErrorDomain 3072: Cancelled')),
    },
    controller.signal,
  );

  controller.abort();

  await expect(rendering).rejects.toMatchObject({ code: 'cancelled' });
});
