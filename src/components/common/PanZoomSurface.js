import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const WHEEL_PIXELS_PER_DOUBLING = 300;

/** Reports a drag as `onPan(offset)`, and a pinch, double tap or mouse wheel as `onZoom({ factor, focus })`. */
function PanZoomSurface({ onPan, onZoom }) {
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => onPan({ x: changeX, y: changeY })),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        onZoom({ factor: scaleChange, focus: { x: focalX, y: focalY } }),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(16)
      .onStart(({ x, y }) => onZoom({ factor: 2, focus: { x, y } })),
  );

  const handleWheel = ({ nativeEvent: { deltaY, offsetX, offsetY } }) =>
    onZoom({ factor: 2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING), focus: { x: offsetX, y: offsetY } });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} onWheel={handleWheel} />
    </GestureDetector>
  );
}

export default PanZoomSurface;
