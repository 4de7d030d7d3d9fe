import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { colors, floatingShadow, spacing } from '../../styles/theme.js';

const CARD_RADIUS = 20;
const WIDE_CARD_WIDTH = 380;
const WIDE_CARD_INSET = WIDE_CARD_WIDTH + spacing.medium;

/**
 * A walk screen: the map with `status` over its top edge, and a card whose `children` scroll above a fixed
 * `footer`. The card is at the bottom, or floats at the left of a wide window.
 */
function WalkLayout({ mapProps, status, footer, children }) {
  const { RouteMap } = useServices();
  const isWide = useIsWide();
  const [statusHeight, setStatusHeight] = useState(0);
  const insets = {
    top: statusHeight,
    right: 0,
    bottom: isWide ? 0 : CARD_RADIUS,
    left: isWide ? WIDE_CARD_INSET : 0,
  };
  return (
    <View style={styles.screen}>
      <View
        style={[styles.status, { left: insets.left }]}
        onLayout={({ nativeEvent }) => setStatusHeight(nativeEvent.layout.height)}
      >
        {status}
      </View>
      <View style={isWide ? StyleSheet.absoluteFill : styles.map}>
        <RouteMap {...mapProps} insets={insets} />
      </View>
      <View style={[styles.card, isWide ? styles.wideCard : [styles.bottomCard, footer && styles.tallCard]]}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  status: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    right: 0,
    alignItems: 'center',
    paddingTop: spacing.compact,
    paddingHorizontal: spacing.compact,
    pointerEvents: 'box-none',
  },
  map: { flex: 1, marginBottom: -CARD_RADIUS },
  card: { ...floatingShadow, overflow: 'hidden', backgroundColor: colors.surface },
  bottomCard: { maxHeight: '50%', borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  tallCard: { maxHeight: '58%' },
  wideCard: { width: WIDE_CARD_WIDTH, flexShrink: 1, margin: spacing.medium, borderRadius: CARD_RADIUS },
  content: { gap: spacing.medium, padding: spacing.medium },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.compact,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

export default WalkLayout;
