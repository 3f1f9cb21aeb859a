import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import {
  EVENT_KIND_LABELS,
  formatEventDayAndTime,
  formatEventTitle,
} from '../../../domain/format/formatEvent';
import { formatCount } from '../../../domain/format/formatMeasurement';
import { colors } from '../../../domain/overlay/colors';
import type { Camera } from '../../../domain/recording/camera';
import { useLibrarySidebar } from '../../../navigation/librarySidebar';
import { useAppNavigation } from '../../../navigation/routes';
import { currentLocalMsAtom } from '../../../storage/currentTime';
import type { OpenedEvent } from '../../../storage/library/openedEvent';
import { displayFormatAtom } from '../../../storage/preferences/settings';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { NavigationBar } from '../../../ui/NavigationBar';
import { maxFontScales, spacing } from '../../../ui/tokens';
import { PlayerMenu } from '../menu/PlayerMenu';
import { AdjacentEventButton } from './AdjacentEventButton';

type PlayerHeaderProps = { event: OpenedEvent; playback: Playback; mainCamera: Camera; isWide: boolean };

export function PlayerHeader({ event, playback, mainCamera, isWide }: PlayerHeaderProps): ReactNode {
  const { summary, timeline } = event;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const dayAndTime = formatEventDayAndTime(
    summary,
    useAtomValue(displayFormatAtom),
    useAtomValue(currentLocalMsAtom),
  );
  const title = formatEventTitle(summary);
  const subtitle = `${dayAndTime} · ${EVENT_KIND_LABELS[summary.kind]}`;
  const variant = isWide ? 'surface' : 'plain';

  // The menu's actions apply to the frame on screen.
  function openMenu(): void {
    playback.pause();
    setIsMenuVisible(true);
  }

  const actions = (
    <>
      {/* Sentry events are reviewed by the dozen, so the next one is a single tap away. */}
      {summary.kind === 'sentry' && (
        <AdjacentEventButton eventId={summary.id} direction="next" variant={variant} />
      )}
      <IconButton icon={Ellipsis} variant={variant} accessibilityLabel="More" onPress={openMenu} />
    </>
  );
  const wideSubtitle =
    summary.kind === 'imported'
      ? subtitle
      : `${subtitle} · ${formatCount(timeline.cameras.length, 'camera')}`;
  return (
    <>
      {isWide ? (
        <WideBar title={title} subtitle={wideSubtitle} actions={actions} />
      ) : (
        <NavigationBar title={title} subtitle={subtitle} actions={actions} />
      )}
      <PlayerMenu
        event={event}
        playback={playback}
        camera={mainCamera}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

function WideBar({
  title,
  subtitle,
  actions,
}: {
  title: string;
  subtitle: string;
  actions: ReactNode;
}): ReactNode {
  const navigation = useAppNavigation();
  const sidebar = useLibrarySidebar();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        variant="surface"
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        <AppText
          variant="footnote"
          color={colors.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
        >
          {subtitle}
        </AppText>
      </View>
      {sidebar.isAvailable && (
        <IconButton
          icon={PanelLeft}
          variant="surface"
          accessibilityLabel={sidebar.isVisible ? 'Hide library' : 'Show library'}
          onPress={sidebar.toggle}
        />
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  titles: { flex: 1 },
});
