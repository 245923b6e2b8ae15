import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface PlotTouchAreaProps {
  /** Receives the horizontal position of a tap or a drag, as a fraction of the area's width. */
  onTouch: (position: number) => void;
  onWidthChange?: (width: number) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Holds the measured width, so that measuring does not render `children` again. A vertical drag still scrolls. */
export function PlotTouchArea({ onTouch, onWidthChange, style, children }: PlotTouchAreaProps): ReactNode {
  const [width, setWidth] = useState(1);

  function storeWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(layout.width);
    onWidthChange?.(layout.width);
  }

  const reportTouch = ({ x }: { x: number }): void => onTouch(x / width);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(reportTouch),
    Gesture.Tap().runOnJS(true).maxDistance(12).onStart(reportTouch),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={storeWidth} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
