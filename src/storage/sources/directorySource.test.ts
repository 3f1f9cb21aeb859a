import { createNodeExternalStorage } from '../../../dev/node/nodeExternalStorage';
import { importDrive, scanDirectory } from '../../../test/support/importDrive';
import {
  createDrive,
  createLibraryServices,
  launchLibrary,
  listContainerFiles,
  listReferencedFiles,
  recordFileReads,
} from '../../../test/support/libraryFixture';

function createServicesWithoutSizes() {
  const nodeStorage = createNodeExternalStorage(() => null);
  const listDirectory = async (uri: string) =>
    (await nodeStorage.listDirectory(uri)).map((entry) => ({ ...entry, sizeBytes: null }));
  return createLibraryServices({ externalStorage: { ...nodeStorage, listDirectory } });
}

test('scans a provider that reports no sizes without downloading a file', async () => {
  const { services, readFileNames } = recordFileReads(createServicesWithoutSizes());

  const { events } = await scanDirectory(await launchLibrary(services), createDrive({}), 'cloud');

  expect(events).toMatchObject([{ sizeBytes: null }]);
  expect(readFileNames).toEqual([]);
});

test('imports from a provider that reports no sizes as from one that does', async () => {
  const drive = createDrive({});
  const referenceStore = await launchLibrary();
  const [referenceSummary] = await importDrive(referenceStore, drive, 'copy', 'cloud');
  const store = await launchLibrary(createServicesWithoutSizes());

  const summaries = await importDrive(store, drive, 'copy', 'cloud');

  expect(summaries).toMatchObject([{ id: referenceSummary.id, sizeBytes: referenceSummary.sizeBytes }]);
  expect(listContainerFiles(store)).toEqual(listReferencedFiles(referenceStore));
});
