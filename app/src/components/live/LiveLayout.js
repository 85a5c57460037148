import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { useContentWidth, useIsCompact } from '../../hooks/useLayout';
import CompressionPad from '../pad/CompressionPad';
import LiveToolbar from './LiveToolbar';

const REGULAR_LAYOUT = { minPadHeight: 168, gap: SPACING.sm + 2 };
const COMPACT_LAYOUT = { minPadHeight: 112, gap: SPACING.xs + 2 };

/** The header, the counters and the card's text. The picture adds two thirds of its width. */
const TOP_TEXT_HEIGHT = 214;

/**
 * Places the pad between `top` and the buttons in `children`. Its heights depend only on the window, so no phase moves a control.
 * Once the picture has its full size, the pad takes the remaining height.
 */
const LiveLayout = ({ top, onOpenSheet, children }) => {
  const pictureWidth = useContentWidth();
  const isCompact = useIsCompact();
  const { minPadHeight, gap } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  return (
    <View style={[styles.layout, { gap }]}>
      <View style={[styles.top, { flexBasis: TOP_TEXT_HEIGHT + (2 * pictureWidth) / 3, gap }]}>{top}</View>
      <View style={[styles.pad, { flexBasis: minPadHeight }]}>
        <CompressionPad />
      </View>
      {children}
      <LiveToolbar onOpenSheet={onOpenSheet} />
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { ...CONTENT_COLUMN, flex: 1 },
  top: { flexShrink: 1 },
  pad: { flexGrow: 1 },
});

export default LiveLayout;
