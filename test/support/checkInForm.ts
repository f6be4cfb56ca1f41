import { act, fireEvent, screen } from '@testing-library/react-native';

// These functions work with real and with fake timers.

export const SCORE_LABELS = ['Pain', 'Fatigue', 'Sleep quality', 'Activity', 'Mood'];

/** The score as it is spoken: a number, or `Not chosen`. */
export function getScoreText(label: string): string {
  return screen.getByLabelText(label).props['aria-valuetext'];
}

/** Steps the slider as a screen reader does. */
export async function setScore(label: string, score: number) {
  const distance = score - screen.getByLabelText(label).props['aria-valuenow'];
  const nativeEvent = { actionName: distance > 0 ? 'increment' : 'decrement' };
  // A slider without a value reports 0, and takes one decrement to choose 0.
  const stepCount = score === 0 ? Math.max(1, -distance) : Math.abs(distance);
  for (let step = 0; step < stepCount; step += 1) {
    await act(async () => {
      fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent });
    });
  }
}

export async function setAllScores(score: number) {
  for (const label of SCORE_LABELS) await setScore(label, score);
}
