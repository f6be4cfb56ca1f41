import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { isLargeIncrease } from '../../domain/levelCheck';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useOffsetChange } from '../../hooks/useOffsetChange';
import { getText } from '../../locales';
import { formatSignedNumber } from '../../locales/format';
import { MAX_INTENSITY_OFFSET, MIN_INTENSITY_OFFSET } from '../../schemas/therapySettings';
import { selectIsConnected, selectLiveStatus } from '../../stores/deviceStore';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardFigure } from '../ui/CardFigure';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { Slider } from '../ui/Slider';

/** In less width the long detail wraps, which would move the buttons between two taps. */
const LONG_DETAIL_MIN_WIDTH = 385;

export function IntensityCard(): ReactElement {
  const storedOffset = useDeviceState(({ paired }) => paired?.settings.intensityOffset ?? 0);
  const requestedOffset = useDeviceState((state) => state.requestedOffset);
  const level = useDeviceState((state) => selectLiveStatus(state)?.level ?? 0);
  const isConnected = useDeviceState(selectIsConnected);
  const isLocked = useDeviceState((state) => state.isLevelUnexpected);
  const isNarrow = useIsNarrowLayout(LONG_DETAIL_MIN_WIDTH);
  const [previewOffset, setPreviewOffset] = useState<number | null>(null);
  const [offsetToConfirm, setOffsetToConfirm] = useState<number | null>(null);
  const { failure, setOffset } = useOffsetChange();

  const offset = requestedOffset ?? storedOffset;
  const label = getText('home.intensity.label');

  function handleChange(nextOffset: number): void {
    if (isLargeIncrease(offset, nextOffset)) setOffsetToConfirm(nextOffset);
    else setOffset(nextOffset);
  }

  function getDetailText(): string {
    if (requestedOffset !== null) return getText('home.intensity.sending');
    if (level > 0 && previewOffset === null) return getText('home.intensity.level', { level });
    return getText(isNarrow ? 'home.intensity.ofRange' : 'home.intensity.fromCalibration');
  }

  return (
    <Card
      label={label}
      accessory={
        <CardFigure value={formatSignedNumber(previewOffset ?? offset)} suffix={getDetailText()} />
      }
    >
      <View className="-mt-1.5">
        <Slider
          label={label}
          value={offset}
          valueText={formatSignedNumber(offset)}
          min={MIN_INTENSITY_OFFSET}
          max={MAX_INTENSITY_OFFSET}
          isDisabled={!isConnected || isLocked}
          onChange={handleChange}
          onPreview={setPreviewOffset}
        />
      </View>
      {!isConnected && (
        <AppText variant="secondary" color="textMuted">
          {getText('home.intensity.notConnected')}
        </AppText>
      )}
      {isConnected && isLocked && (
        <Notice tone="warning" icon="lock" message={getText('home.intensity.unexpectedLevel')} />
      )}
      {failure && (
        <Notice
          tone="danger"
          message={getText(`home.intensity.${failure.kind}`)}
          code={failure.code}
        />
      )}
      {offsetToConfirm !== null && (
        <ConfirmSheet
          title={getText('home.intensity.confirmTitle', {
            offset: formatSignedNumber(offsetToConfirm),
          })}
          message={getText('home.intensity.confirmMessage', {
            stepCount: offsetToConfirm - offset,
          })}
          confirmLabel={getText('home.intensity.confirm')}
          onConfirm={() => {
            setOffset(offsetToConfirm);
            setOffsetToConfirm(null);
          }}
          onCancel={() => setOffsetToConfirm(null)}
        />
      )}
    </Card>
  );
}
