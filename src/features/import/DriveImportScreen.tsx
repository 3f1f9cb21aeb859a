import type { ReactNode } from 'react';
import { DirectoryImport } from '../../components/import/DirectoryImport';
import { DriveSteps } from '../../components/import/DriveSteps';

export function DriveImportScreen(): ReactNode {
  return (
    <DirectoryImport
      sourceKind="drive"
      linkLabel="Watch from drive"
      introduction={{
        title: "Connect the car's drive",
        pickLabel: 'Choose drive or folder',
        children: <DriveSteps />,
      }}
    />
  );
}
