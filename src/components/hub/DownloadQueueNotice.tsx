import { useAtomValue, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  dismissDownloadOutcomeAtom,
  downloadQueueAtom,
  type DownloadQueue,
} from '../../storage/hub/downloadQueue';
import { Notice } from '../../ui/Notice';
import { hasImportProblems } from '../import/describeImportJob';
import { describeQueue, getDownloadFraction, type QueueDescription } from './describeDownloads';
import { DownloadQueueSheet } from './DownloadQueueSheet';

const STATUS_ICONS = { running: Download, paused: Pause, failed: CircleAlert, completed: CircleCheck };

/** Shows the hub's download queue, or nothing while it is empty. A press opens its controls. */
export function DownloadQueueNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const queue = useAtomValue(downloadQueueAtom);
  const description = describeQueue(queue);
  return description && <QueueNotice queue={queue} description={description} style={style} />;
}

type QueueNoticeProps = { queue: DownloadQueue; description: QueueDescription; style?: StyleProp<ViewStyle> };

function QueueNotice({ queue, description, style }: QueueNoticeProps): ReactNode {
  const dismissOutcome = useSetAtom(dismissDownloadOutcomeAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { status, title, message } = description;
  const hasDetails = status !== 'completed' || (queue.outcome !== null && hasImportProblems(queue.outcome));
  return (
    <>
      <Notice
        icon={STATUS_ICONS[status]}
        title={title}
        message={message}
        progressFraction={
          status === 'running' ? getDownloadFraction(queue.active?.progress ?? null) : undefined
        }
        onPress={hasDetails ? () => setIsSheetVisible(true) : undefined}
        onDismiss={() => dismissOutcome()}
        style={style}
      />
      <DownloadQueueSheet
        isVisible={isSheetVisible}
        queue={queue}
        description={description}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
