import { useAtomValue, useSetAtom } from 'jotai';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { ImportFooter } from '../../components/import/ImportFooter';
import { ImportJobPanel } from '../../components/import/ImportJobPanel';
import { ImportScreenFrame } from '../../components/import/ImportScreenFrame';
import { useFinishImport } from '../../components/import/useFinishImport';
import { usePhotoPermission } from '../../components/photos/usePhotoPermission';
import { importJobAtom, type ImportJob } from '../../storage/import/importJob';
import { importPhotosAtom } from '../../storage/import/importPhotos';
import { StateView } from '../../ui/StateView';
import { useRunAction } from '../../ui/toast';

export function PhotosImportScreen(): ReactNode {
  const job = useAtomValue(importJobAtom);
  const importPhotos = useSetAtom(importPhotosAtom);
  const runAction = useRunAction();
  const isDenied = usePhotoPermission() === 'denied';
  const [isPicking, setIsPicking] = useState(false);

  function chooseVideos(): void {
    setIsPicking(true);
    void runAction(importPhotos, "Couldn't get those videos from Photos. Try again.").then(() =>
      setIsPicking(false),
    );
  }

  // The frame shows the link to Settings.
  const content = isDenied ? (
    <StateView
      icon={ImageOff}
      title="Photos access is off"
      message="Allow it in Settings to import videos."
    />
  ) : (
    <StateView
      icon={Images}
      title="Import any video"
      message="Annotate, edit and export it like dashcam footage. A dashcam clip that you saved to Photos keeps its speed and steering."
      actions={job ? [] : [{ label: 'Choose videos', isLoading: isPicking, onPress: chooseVideos }]}
    />
  );

  return (
    <ImportScreenFrame source="photos">
      <ImportFooter content={content}>{job && <PhotosImportJob job={job} />}</ImportFooter>
    </ImportScreenFrame>
  );
}

function PhotosImportJob({ job }: { job: ImportJob }): ReactNode {
  return <ImportJobPanel job={job} onShowLibrary={useFinishImport('importScreen')} />;
}
