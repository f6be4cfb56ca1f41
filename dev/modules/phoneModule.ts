import { NativeAppLifecycle } from '../../src/adapters/NativeAppLifecycle';
import { SystemClock } from '../../src/adapters/SystemClock';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/timeUnits';
import type { KeyValueStorage } from '../../src/ports/KeyValueStorage';
import { ListenerSet, type Unsubscribe } from '../../src/ports/subscription';
import type { DevModule } from '../DevEnvironment';

const SKIPPED_TIME_KEY = 'dev/skippedMs';

const SKIPS = [
  { label: 'Skip 10 minutes', durationMs: 10 * MS_PER_MINUTE },
  { label: 'Skip 1 hour', durationMs: MS_PER_HOUR },
  { label: 'Skip 5 hours', durationMs: 5 * MS_PER_HOUR },
  { label: 'Skip 1 day', durationMs: MS_PER_DAY },
];

class SkippingClock extends SystemClock {
  skippedMs = 0;

  override getNowMs(): number {
    return super.getNowMs() + this.skippedMs;
  }
}

/** To the app, skipped time is time spent in the background. */
class SkippingLifecycle extends NativeAppLifecycle {
  readonly skipListeners = new ListenerSet();

  override subscribeToForeground(listener: () => void): Unsubscribe {
    const subscriptions = [
      super.subscribeToForeground(listener),
      this.skipListeners.subscribe(listener),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}

export function createPhoneModule(storage: KeyValueStorage): DevModule<'clock' | 'lifecycle'> {
  const clock = new SkippingClock();
  const lifecycle = new SkippingLifecycle();

  async function skipTime(durationMs: number): Promise<void> {
    clock.skippedMs += durationMs;
    lifecycle.skipListeners.emit();
    await storage.setItem(SKIPPED_TIME_KEY, String(clock.skippedMs));
  }

  return {
    adapters: { clock, lifecycle },
    controlGroups: [
      {
        title: 'Time',
        controls: SKIPS.map(({ label, durationMs }) => ({
          label,
          run: () => skipTime(durationMs),
        })),
      },
    ],
    async restoreState() {
      clock.skippedMs = Number(await storage.getItem(SKIPPED_TIME_KEY));
    },
  };
}
