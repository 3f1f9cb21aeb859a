import { StorageError } from '../../src/domain/files/storageError';
import type { Services } from '../../src/services/services';

/** After a `kill` no write or deletion has an effect. After `diskFull` deletions and renames still work. */
export type Fault = 'kill' | 'diskFull' | { action: () => void };

/** Returns services on which `fault` occurs just before the step with `stepIndex`. Every write is a step. */
export function injectFault(services: Services, fault: Fault, stepIndex: number) {
  const { keyValueStore, files, externalStorage, hubNetwork } = services;
  let stepCount = 0;

  function startStep(needsSpace: boolean) {
    stepCount += 1;
    if (stepCount <= stepIndex) return;
    if (fault === 'kill') throw new Error('the process was killed');
    if (fault === 'diskFull' && needsSpace) throw new StorageError('diskFull', 'no space is left');
    if (typeof fault === 'object' && stepCount === stepIndex + 1) fault.action();
  }

  const wrapStep =
    (operation, needsSpace: boolean) =>
    (...operationArguments) => {
      startStep(needsSpace);
      return operation(...operationArguments);
    };
  const wrapAsyncStep =
    (operation, needsSpace: boolean) =>
    async (...operationArguments) =>
      wrapStep(operation, needsSpace)(...operationArguments);

  const faultyServices: Services = {
    ...services,
    keyValueStore: {
      ...keyValueStore,
      setString: wrapStep(keyValueStore.setString, true),
      removeKey: wrapStep(keyValueStore.removeKey, false),
    },
    files: {
      ...files,
      createDirectory: wrapAsyncStep(files.createDirectory, true),
      moveFile: wrapAsyncStep(files.moveFile, false),
      deletePath: wrapAsyncStep(files.deletePath, false),
    },
    externalStorage: { ...externalStorage, copyFile: wrapAsyncStep(externalStorage.copyFile, true) },
    hubNetwork: { ...hubNetwork, downloadFile: wrapAsyncStep(hubNetwork.downloadFile, true) },
  };
  return { services: faultyServices, hasOccurred: () => stepCount > stepIndex };
}

/** Calls `runScenario` for each step, until it reports that the fault came too late. Returns the step count. */
export async function runForEachStep(runScenario: (stepIndex: number) => Promise<boolean>) {
  let stepIndex = 0;
  while (await runScenario(stepIndex)) stepIndex += 1;
  return stepIndex;
}
