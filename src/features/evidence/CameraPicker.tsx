import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { cameraColors } from '../../domain/overlay/colors';
import { CAMERA_LABELS, type Camera } from '../../domain/recording/camera';
import { Button } from '../../ui/Button';
import { ColorDot } from '../../ui/ColorDot';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Sheet } from '../../ui/Sheet';

type CameraPickerProps = {
  cameras: readonly Camera[];
  selectedCameras: readonly Camera[];
  onChange: (selectedCameras: Camera[]) => void;
};

function describeSelection({ cameras, selectedCameras }: CameraPickerProps): string {
  if (selectedCameras.length === cameras.length) return `All ${cameras.length}`;
  const [onlyCamera] = selectedCameras.length === 1 ? selectedCameras : [];
  return onlyCamera ? CAMERA_LABELS[onlyCamera] : `${selectedCameras.length} of ${cameras.length}`;
}

export function CameraPicker(props: CameraPickerProps): ReactNode {
  const { cameras, selectedCameras, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const toggleCamera = (toggledCamera: Camera): void =>
    onChange(cameras.filter((camera) => selectedCameras.includes(camera) !== (camera === toggledCamera)));

  return (
    <>
      <ListSection>
        <ListRow
          icon={Video}
          title="Cameras"
          value={describeSelection(props)}
          onPress={() => setIsOpen(true)}
        />
      </ListSection>
      <Sheet
        isVisible={isOpen}
        title="Cameras"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <ListSection isOnSurface>
          {cameras.map((camera) => (
            <ListRow
              key={camera}
              type="checkbox"
              leading={<ColorDot color={cameraColors[camera]} />}
              title={CAMERA_LABELS[camera]}
              isChecked={selectedCameras.includes(camera)}
              onPress={() => toggleCamera(camera)}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
