import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Orientation } from '../../../domain/edit/layout';
import { SAFE_AREAS } from '../../../domain/edit/overlayAnchors';
import type { Size } from '../../../domain/math/geometry';
import { scaleRect } from '../../../domain/math/rect';
import { applyOpacity, colors } from '../../../domain/overlay/colors';
import { Badge } from '../../../ui/Badge';

/** Dims the edges that other apps cover. It is not part of the export. */
export function SafeAreaGuides({ orientation, size }: { orientation: Orientation; size: Size }): ReactNode {
  const { x, y, width, height } = scaleRect(SAFE_AREAS[orientation], size);
  const borderWidths = {
    borderLeftWidth: x,
    borderTopWidth: y,
    borderRightWidth: size.width - x - width,
    borderBottomWidth: size.height - y - height,
  };
  return (
    <View testID="safe-area-guides" style={StyleSheet.absoluteFill}>
      <View style={[styles.shade, borderWidths]}>
        <View style={styles.outline} />
      </View>
      {orientation === 'portrait' && (
        <Badge label="Captions cover this" style={[styles.label, { top: y + height + 4 }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, borderColor: applyOpacity(colors.videoBackground, 0.45) },
  outline: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textPrimary },
  label: { position: 'absolute', alignSelf: 'center' },
});
