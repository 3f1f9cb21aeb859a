import { useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotosSettingsLink } from '../../components/import/PhotosSettingsLink';
import { usePhotoPermission } from '../../components/photos/usePhotoPermission';
import { FilePlayer } from '../../components/playback/FilePlayer';
import type { ExportJob } from '../../domain/export/exportJob';
import { formatQuality } from '../../domain/export/exportQuality';
import { getRequestOrientation } from '../../domain/export/exportRequest';
import { formatByteSize } from '../../domain/format/formatMeasurement';
import { formatDuration } from '../../domain/format/formatTime';
import { clamp } from '../../domain/math/clamp';
import { colors } from '../../domain/overlay/colors';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { deleteExportAtom } from '../../storage/export/exportActions';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { NavigationBar } from '../../ui/NavigationBar';
import { useRunAction } from '../../ui/toast';
import { sizes, spacing } from '../../ui/tokens';
import { ExportLayout } from './ExportLayout';
import { useShareVideo } from './useShareVideo';

const CONTROLS_HEIGHT = sizes.touchTarget + spacing.card;
const MIN_CONTROLS_WIDTH = 280;

function SaveToPhotosButton({ outputPath }: { outputPath: string }): ReactNode {
  const { device, photoLibrary } = useServices();
  const permission = usePhotoPermission();
  const runAction = useRunAction();
  const [status, setStatus] = useState<'idle' | 'saving' | 'saved' | 'denied'>('idle');

  async function saveVideo(): Promise<void> {
    setStatus('saving');
    const isSuccess = await runAction(async () => {
      if ((await photoLibrary.requestPermission()) !== 'granted') return setStatus('denied');
      await photoLibrary.saveFile(outputPath);
      device.playHaptic('success');
      setStatus('saved');
    }, "Couldn't save the video to Photos. Try again, or use Share.");
    if (!isSuccess) setStatus('idle');
  }

  if (permission === 'denied' || (status === 'denied' && permission !== 'granted'))
    return <PhotosSettingsLink />;
  return (
    <Button
      variant="secondary"
      icon={status === 'saved' ? Check : Download}
      label={status === 'saved' ? 'Saved to Photos' : 'Save to Photos'}
      isLoading={status === 'saving'}
      isDisabled={status === 'saved'}
      onPress={() => void saveVideo()}
      style={styles.saveButton}
    />
  );
}

type FinishedExportProps = { job: ExportJob; outputPath: string; sizeBytes: number };

export function FinishedExport({ job, outputPath, sizeBytes }: FinishedExportProps): ReactNode {
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const shareVideo = useShareVideo();
  const deleteExport = useSetAtom(deleteExportAtom);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function deleteAndClose(): void {
    setIsConfirmingDelete(false);
    navigation.goBack();
    void runAction(() => deleteExport(job.id), "Couldn't delete the video. Try again.");
  }

  return (
    <ExportLayout
      header={
        <NavigationBar
          title="Ready to share"
          leading="close"
          actions={
            <IconButton
              icon={Trash}
              accessibilityLabel="Delete video"
              onPress={() => setIsConfirmingDelete(true)}
            />
          }
        />
      }
      orientation={getRequestOrientation(job.request)}
      reservedSize={{ height: CONTROLS_HEIGHT }}
      renderVideo={({ width, height }, availableWidth) => (
        <FilePlayer
          path={outputPath}
          style={{
            width: clamp(MIN_CONTROLS_WIDTH, width, availableWidth),
            height: height + CONTROLS_HEIGHT,
          }}
        />
      )}
      footer={
        <>
          <Button icon={Share} label="Share" onPress={() => shareVideo(outputPath)} />
          <SaveToPhotosButton outputPath={outputPath} />
        </>
      }
    >
      <View style={styles.summary}>
        <AppText variant="title" isCentered numberOfLines={2}>
          {job.request.title}
        </AppText>
        <AppText variant="bodyValue" color={colors.textSecondary} isCentered>
          {`${formatDuration(job.outputDurationMs)} · ${formatQuality(job.quality)} · ${formatByteSize(sizeBytes)}`}
        </AppText>
      </View>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title="Delete this video?"
        message="The footage, your edit and any copy in Photos are kept."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteAndClose}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, paddingBottom: spacing.card },
  saveButton: { marginTop: 4 },
});
