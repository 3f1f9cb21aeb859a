import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import History from 'lucide-react-native/icons/history';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactNode } from 'react';
import {
  chooseSupportedQuality,
  estimateOutputBytes,
  getRequiredBytes,
  type ExportQuality,
} from '../../domain/export/exportQuality';
import { getRequestOrientation, type ExportRequest } from '../../domain/export/exportRequest';
import { useAppNavigation } from '../../navigation/routes';
import { startExportAtom } from '../../storage/export/exportActions';
import { settingsAtom } from '../../storage/preferences/settings';
import { isProAtom } from '../../storage/pro/entitlement';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { useRunAction } from '../../ui/toast';
import { ExportLayout } from './ExportLayout';
import { ProNotice, SoundNotice, StorageNotice } from './ExportNotices';
import { FramePreview } from './FramePreview';
import { QualityOptions } from './QualityOptions';
import { useExportSetup, type ExportSetup } from './useExportSetup';

type ExportFormProps = {
  header: ReactNode;
  request: ExportRequest;
  setup: ExportSetup;
  reloadSetup: () => void;
};

function ExportForm({ header, request, setup, reloadSetup }: ExportFormProps): ReactNode {
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const isPro = useAtomValue(isProAtom);
  const [settings, changeSettings] = useAtom(settingsAtom);
  const startExport = useSetAtom(startExportAtom);
  const [isStarting, setIsStarting] = useState(false);

  const { availableBytes, supportedQualities, outputDurationMs, soundOmissionReason } = setup;
  const preferredQuality = { resolution: settings.exportResolution, frameRate: settings.exportFrameRate };
  const quality = chooseSupportedQuality(preferredQuality, supportedQualities);
  const estimatedBytes = estimateOutputBytes(quality, outputDurationMs);
  const requiredBytes = getRequiredBytes(estimatedBytes, setup.linkedClipBytes);
  const hasEnoughStorage = availableBytes >= requiredBytes;

  function saveQuality({ resolution, frameRate }: ExportQuality): void {
    void runAction(() => changeSettings({ exportResolution: resolution, exportFrameRate: frameRate }));
  }

  async function startAndShowJob(): Promise<void> {
    setIsStarting(true);
    const isStarted = await runAction(async () => {
      const jobId = await startExport(request, quality);
      if (navigation.isFocused()) navigation.replace('ExportJob', { jobId });
    }, "Couldn't start the export. Try again.");
    setIsStarting(false);
    if (!isStarted) reloadSetup();
  }

  return (
    <ExportLayout
      header={header}
      orientation={getRequestOrientation(request)}
      renderVideo={(size) => <FramePreview request={request} isPro={isPro} size={size} />}
      footer={
        <Button
          label="Export video"
          isDisabled={!hasEnoughStorage}
          isLoading={isStarting}
          onPress={() => void startAndShowJob()}
        />
      }
    >
      {!hasEnoughStorage && <StorageNotice requiredBytes={requiredBytes} availableBytes={availableBytes} />}
      {soundOmissionReason && <SoundNotice reason={soundOmissionReason} />}
      <ProNotice request={request} />
      <QualityOptions
        quality={quality}
        supportedQualities={supportedQualities}
        outputDurationMs={outputDurationMs}
        estimatedBytes={estimatedBytes}
        onChange={saveQuality}
      />
    </ExportLayout>
  );
}

/** `request` must keep its identity between renders. */
export function ExportOptions({ request }: { request: ExportRequest }): ReactNode {
  const navigation = useAppNavigation();
  const { state, reloadSetup } = useExportSetup(request);
  const header = (
    <NavigationBar
      title="Export"
      subtitle={request.title}
      leading="close"
      actions={
        <IconButton
          icon={History}
          accessibilityLabel="Past exports"
          onPress={() => navigation.navigate('ExportHistory')}
        />
      }
    />
  );

  if (state.status === 'ready') {
    return <ExportForm header={header} request={request} setup={state.setup} reloadSetup={reloadSetup} />;
  }
  return (
    <Screen header={header}>
      {state.status === 'loading' ? (
        <StateView isLoading title="Preparing the export" />
      ) : (
        <StateView
          icon={Unplug}
          title="Can't read the footage"
          message={
            state.errorCode === 'sourceUnavailable'
              ? 'Connect the drive, hub or cloud folder that holds it, then try again.'
              : 'It may have been deleted. Try again, or import it again.'
          }
          actions={[{ label: 'Try again', onPress: reloadSetup }]}
        />
      )}
    </Screen>
  );
}
