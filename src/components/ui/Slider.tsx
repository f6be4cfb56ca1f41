import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { clampNumber } from '../../domain/numbers';
import { getText } from '../../locales';

import { playSelectionHaptic } from './haptics';
import { IconButton } from './IconButton';
import { SliderTrack } from './SliderTrack';

interface SliderProps {
  label: string;
  /** Null draws no thumb: nothing is chosen yet. */
  value: number | null;
  /** The range includes 0, from which the track is filled. */
  min: number;
  max: number;
  /** Spoken in place of the number. */
  valueText?: string;
  isDisabled?: boolean;
  /** Called for a tap, a button press and the release of a drag. */
  onChange: (value: number) => void;
  /** The value under the finger during a drag, then null. */
  onPreview?: (value: number | null) => void;
}

/** An integer slider between minus and plus buttons. One tap on the track sets it. */
export function Slider({
  label,
  value,
  min,
  max,
  valueText = value === null ? getText('common.notChosen') : String(value),
  isDisabled = false,
  onChange,
  onPreview,
}: SliderProps): ReactElement {
  const [dragValue, setDragValue] = useState<number | null>(null);
  const name = label.toLowerCase();

  function stepValue(step: number): void {
    if (!isDisabled) onChange(clampNumber((value ?? 0) + step, min, max));
  }

  function handleDrag(nextValue: number | null): void {
    if (nextValue !== null && nextValue !== dragValue) playSelectionHaptic();
    setDragValue(nextValue);
    onPreview?.(nextValue);
  }

  function handleRelease(nextValue: number): void {
    playSelectionHaptic();
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="minus"
        label={getText('common.decrease', { name })}
        valueText={valueText}
        isDisabled={isDisabled || value === min}
        onPress={() => stepValue(-1)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={isDisabled}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value ?? min}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) =>
          stepValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        className="flex-1"
      >
        <SliderTrack
          testID={`slider-${label}`}
          value={dragValue ?? value}
          min={min}
          max={max}
          isDisabled={isDisabled}
          onDrag={handleDrag}
          onRelease={handleRelease}
        />
      </View>
      <IconButton
        icon="plus"
        label={getText('common.increase', { name })}
        valueText={valueText}
        isDisabled={isDisabled || value === max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}
