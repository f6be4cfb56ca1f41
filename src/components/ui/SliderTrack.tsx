import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampNumber } from '../../domain/numbers';

const THUMB_SIZE = 30;
/** A drag must move this far sideways to start, and fails after this much vertical movement. */
const DRAG_THRESHOLD = 8;

interface SliderTrackProps {
  testID: string;
  value: number | null;
  min: number;
  max: number;
  isDisabled: boolean;
  /** The value under the finger during a drag, then null when the drag ends or is cancelled. */
  onDrag: (value: number | null) => void;
  onRelease: (value: number) => void;
}

export function SliderTrack({
  testID,
  value,
  min,
  max,
  isDisabled,
  onDrag,
  onRelease,
}: SliderTrackProps): ReactElement {
  const [width, setWidth] = useState(0);

  function getValueAt(x: number): number {
    const fraction = (x - THUMB_SIZE / 2) / Math.max(1, width - THUMB_SIZE);
    return min + Math.round(clampNumber(fraction, 0, 1) * (max - min));
  }

  function toPercent(distance: number): `${number}%` {
    return `${(distance / (max - min)) * 100}%`;
  }

  // The thumb snaps to whole values, so these callbacks set React state and are not worklets.
  const pan = Gesture.Pan()
    .withTestId(`${testID}-pan`)
    .runOnJS(true)
    .enabled(!isDisabled)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => onDrag(getValueAt(event.x)))
    .onEnd((event, isSuccess) => {
      if (isSuccess) onRelease(getValueAt(event.x));
    })
    .onFinalize(() => onDrag(null));
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxDuration(2000)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((event, isSuccess) => {
      if (isSuccess) onRelease(getValueAt(event.x));
    });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        testID={testID}
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="h-touch justify-center"
        style={{ paddingHorizontal: THUMB_SIZE / 2, opacity: isDisabled ? 0.4 : 1 }}
      >
        <View className="h-2 justify-center rounded-full bg-track">
          {value !== null && (
            <>
              <View
                className="absolute h-2 rounded-full bg-primary"
                style={{
                  left: toPercent(Math.min(0, value) - min),
                  width: toPercent(Math.abs(value)),
                }}
              />
              <View
                className="absolute rounded-full border-4 border-primary bg-surface"
                style={{
                  left: toPercent(value - min),
                  marginLeft: -THUMB_SIZE / 2,
                  width: THUMB_SIZE,
                  height: THUMB_SIZE,
                }}
              />
            </>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
