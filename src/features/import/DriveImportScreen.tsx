import type { ReactNode } from 'react';
import { DirectoryImport } from '../../components/import/DirectoryImport';
import { StepList } from '../../ui/StepList';

const STEPS = [
  { title: 'Take the USB drive out of the car', subtitle: 'Pause Dashcam, then look in the glovebox.' },
  { title: 'Plug it into this phone', subtitle: 'You may need a USB adapter.' },
  {
    title: 'Choose the drive',
    subtitle: 'Copy events to the phone, or watch them from the drive. Nothing on it is changed.',
  },
];

export function DriveImportScreen(): ReactNode {
  return (
    <DirectoryImport
      sourceKind="drive"
      linkLabel="Watch from drive"
      introduction={{
        title: "Connect the car's drive",
        pickLabel: 'Choose drive or folder',
        children: <StepList steps={STEPS} />,
      }}
    />
  );
}
