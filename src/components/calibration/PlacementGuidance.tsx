import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { IllustratedCard } from '../pairing/IllustratedCard';
import { NumberedStepsCard } from '../pairing/NumberedStepsCard';
import { Notice } from '../ui/Notice';

import { PlacementIllustration } from './PlacementIllustration';

const STEP_NAMES = ['place', 'fasten', 'sit'] as const;

export function PlacementGuidance({ isRecalibration }: { isRecalibration: boolean }): ReactElement {
  return (
    <>
      <Notice tone="primary" icon="book-open" message={getText('calibration.guidance.safety')} />
      {isRecalibration && (
        <Notice tone="neutral" message={getText('calibration.guidance.recalibration')} />
      )}
      <IllustratedCard
        title={getText('calibration.guidance.title')}
        message={getText('calibration.guidance.message')}
      >
        <PlacementIllustration />
      </IllustratedCard>
      <NumberedStepsCard
        label={getText('calibration.guidance.stepsLabel')}
        steps={STEP_NAMES.map((name) => getText(`calibration.guidance.${name}`))}
      />
    </>
  );
}
