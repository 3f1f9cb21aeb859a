import * as fc from 'fast-check';
import { setUpTestBackend } from '../../server/test/testBackend';
import { setAnnotationDeletedAtom } from '../../src/storage/edit/annotations';
import { unsentRecordCountAtom } from '../../src/storage/sync/trackedVersions';
import { createLinkedDevices, syncDevices } from './syncDevice';

const YEAR_MS = 365 * 86_400_000;

const server = setUpTestBackend();

const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'delete', 'sync', 'sync', 'sync', 'relaunch'),
  deviceIndex: fc.nat(2),
  instanceIndex: fc.nat(1),
  recordId: fc.constantFrom('a', 'b', 'c'),
  fault: fc.constantFrom('none', 'none', 'offline', 'pullResponseLost', 'pushResponseLost'),
  clockSkewMs: fc.constantFrom(0, 0, 3_000, -3_000, YEAR_MS, -YEAR_MS),
  elapsedMs: fc.constantFrom(0, 1, 60_000),
});

async function runSteps(steps) {
  const devices = await createLinkedDevices(server, ['A', 'B', 'C']);
  // Each edit has a unique name. A version is replaced when a device edits or deletes it.
  const editedIds = new Set<string>();
  const replacedNames = new Set<string>();

  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    const visibleRecord = device.readAnnotations().find(({ id }) => id === step.recordId);
    server.clock.epochMs += step.elapsedMs;
    device.controls.clockSkewMs = step.clockSkewMs;

    if (step.action === 'edit') {
      device.saveAnnotation(step.recordId, `Edit ${stepIndex}`);
      editedIds.add(step.recordId);
      if (visibleRecord) replacedNames.add(visibleRecord.name);
    } else if (step.action === 'delete' && visibleRecord?.deleted === false) {
      device.store.set(setAnnotationDeletedAtom, step.recordId, true);
      replacedNames.add(visibleRecord.name);
    } else if (step.action === 'sync') {
      Object.assign(device.controls, { fault: step.fault, instanceIndex: step.instanceIndex });
      await device.sync().catch((error) => expect(step.fault === 'none' ? error : null).toBeNull());
      device.controls.fault = 'none';
    } else if (step.action === 'relaunch') {
      device.relaunch();
    }
  }
  await syncDevices(devices);
  return { devices, editedIds, replacedNames };
}

test('three devices converge through two instances, and no acknowledged edit is lost', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }), async (steps) => {
      const { devices, editedIds, replacedNames } = await runSteps(steps);
      const finalRecords = devices[0].readAnnotations();
      const { records: serverRecords } = await devices[0].services.backend.pullRecords(null);

      for (const device of devices) {
        expect(device.readAnnotations()).toEqual(finalRecords);
        expect(device.store.get(unsentRecordCountAtom)).toBe(0);
      }
      expect(new Set(serverRecords)).toEqual(
        new Set(finalRecords.map((record) => ({ ...record, kind: 'annotation' }))),
      );
      expect(new Set(finalRecords.map(({ id }) => id))).toEqual(editedIds);

      for (const { id, name, deleted, updatedAt } of finalRecords) {
        const acknowledgedTimes = devices
          .flatMap((device) => device.acknowledgedRecords)
          .filter((record) => record.id === id)
          .map((record) => record.updatedAt);
        expect(updatedAt).toBeGreaterThanOrEqual(Math.max(...acknowledgedTimes));
        expect(updatedAt).toBeLessThan(server.clock.epochMs + 1_000);
        if (!deleted) expect(replacedNames).not.toContain(name);
      }
    }),
    { seed: 20260914, numRuns: 40 },
  );
}, 180_000);
