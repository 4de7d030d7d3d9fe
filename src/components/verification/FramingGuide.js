import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/theme.js';

const GUIDES = {
  idImage: (
    <>
      <Path d="M4 28V4h24M212 4h24v24M236 132v24h-24M28 156H4v-24" stroke={colors.primary} strokeWidth={4} />
      <Rect x={20} y={18} width={200} height={124} rx={10} fill={colors.neutralContainer} />
      <Rect x={34} y={48} width={60} height={78} rx={6} fill={colors.surface} />
      <Circle cx={64} cy={78} r={14} fill={colors.outline} />
      <Path d="M41 126c0-38 46-38 46 0z" fill={colors.outline} />
      <Path d="M38 33h84M112 60h90M112 80h62M112 100h76M112 120h40" stroke={colors.outline} strokeWidth={7} />
    </>
  ),
  selfie: (
    <>
      <Ellipse
        cx={120}
        cy={80}
        rx={60}
        ry={76}
        stroke={colors.primary}
        strokeWidth={4}
        strokeDasharray="12 12"
      />
      <Ellipse cx={120} cy={80} rx={45} ry={59} fill={colors.neutralContainer} />
      <Path d="M102 68v5M138 68v5M102 102q18 16 36 0" stroke={colors.outline} strokeWidth={7} />
    </>
  ),
};

/** Shows how the ID or the face should fill the photo. */
function FramingGuide({ photoName }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-20 -20 280 200">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {GUIDES[photoName]}
        </G>
      </Svg>
    </View>
  );
}

export default FramingGuide;
