import { Image } from 'expo-image';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import { motion, radius } from '../../ui/tokens';

type ThumbnailProps = {
  /** Null shows a placeholder. */
  uri: string | null;
  /** Clears the picture at once when a list reuses the view for another item. */
  recyclingKey?: string;
  /** By default it has the size of a list row's thumbnail. */
  style?: StyleProp<ViewStyle>;
  /** Badges over the picture. */
  children?: ReactNode;
};

export function Thumbnail({
  uri,
  recyclingKey,
  style = styles.rowSize,
  children,
}: ThumbnailProps): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <Video size={20} color={colors.track} />
      {uri !== null && (
        <Image
          source={{ uri }}
          recyclingKey={recyclingKey}
          contentFit="cover"
          transition={motion.toggleMs}
          accessible={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  rowSize: { width: 78, height: 52, borderRadius: radius.thumbnail },
});
