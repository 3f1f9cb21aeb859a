import type { Services } from '../../src/services/services';
import { injectFault, type Fault } from './libraryFaults';

/** Like `injectFault`, and each write to a container file is a step too. */
export function injectWriteFault(services: Services, fault: Fault, stepIndex: number) {
  const injection = injectFault(services, fault, stepIndex);
  const { files } = injection.services;
  // The root exists, so this call only counts as a step that needs space.
  const startStep = () => files.createDirectory('');
  const faultyFiles: Services['files'] = {
    ...files,
    writeText: (path, text) => startStep().then(() => files.writeText(path, text)),
    async openByteSink(path) {
      await startStep();
      const sink = await files.openByteSink(path);
      return {
        ...sink,
        writeBytes: (offset, bytes) => startStep().then(() => sink.writeBytes(offset, bytes)),
      };
    },
  };
  return { ...injection, services: { ...injection.services, files: faultyFiles } };
}
