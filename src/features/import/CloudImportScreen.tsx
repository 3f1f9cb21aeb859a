import type { ReactNode } from 'react';
import { DirectoryImport } from '../../components/import/DirectoryImport';
import { usePlayScannedEvent } from '../../components/library/usePlayScannedEvent';

export function CloudImportScreen(): ReactNode {
  return (
    <DirectoryImport
      sourceKind="cloud"
      linkLabel="Stream"
      copyLabel="Download"
      onPlay={usePlayScannedEvent()}
      introduction={{
        title: 'Choose your cloud folder',
        message:
          'Pick a folder of dashcam footage in iCloud Drive or another service in your Files app. Only the minutes you watch or download are fetched.',
        pickLabel: 'Choose folder',
      }}
    />
  );
}
