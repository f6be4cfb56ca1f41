import { sum } from 'd3-array';

import { DeviceLinkError, type LogPage } from '../../ports/DeviceLink';
import { runInBackground } from '../backgroundTask';
import { CoalescingTask } from '../CoalescingTask';

import type { DeviceContext } from './deviceContext';
import { getLastDownloadValue, getLogCursorValue } from './deviceValues';
import type { ElectrodeService } from './ElectrodeService';
import type { SessionRecorder } from './SessionRecorder';

/** Each save rewrites a whole month of records, so pages are saved in batches. */
const PAGES_PER_SAVE = 20;

/** Copies the device's log of sessions and sleep nights to the phone, page by page. */
export class LogDownloader {
  private readonly task = new CoalescingTask(() => this.downloadLog());
  private isIncomplete = false;

  constructor(
    private readonly context: DeviceContext,
    private readonly recorder: SessionRecorder,
    private readonly electrode: ElectrodeService,
  ) {}

  requestDownload(): void {
    runInBackground(this.context, 'device.download', this.task.requestRun());
  }

  resumeIncompleteDownload(): void {
    if (this.isIncomplete) this.requestDownload();
  }

  private async downloadLog(): Promise<void> {
    const { clock, localValues, store } = this.context;
    const deviceId = store.getState().paired?.device.id;
    if (!deviceId) return;

    this.isIncomplete = true;
    try {
      // A session that ends later than this may be missing from the last page.
      const endedSessions = await this.recorder.listEndedSessions();
      if (!(await this.downloadPages(deviceId))) return;
      await this.recorder.settleSessions(endedSessions);
      await this.electrode.recountUsedMinutes();
      const lastDownloadAt = clock.getNowMs();
      await localValues.writeValue(getLastDownloadValue(deviceId), lastDownloadAt);
      store.setState({ lastDownloadAt });
      this.isIncomplete = false;
    } catch (error) {
      // The cursor of the last page read is stored, so the next download resumes.
      if (!(error instanceof DeviceLinkError)) throw error;
    } finally {
      store.setState({ downloadProgress: null });
    }
  }

  /** Resolves to true if it reached the end of the log. */
  private async downloadPages(deviceId: string): Promise<boolean> {
    const { commandQueue, localValues, store } = this.context;
    const unsavedPages: LogPage[] = [];
    let cursor = await localValues.readValue(getLogCursorValue(deviceId));
    let downloadedCount = 0;

    try {
      for (;;) {
        const page = await commandQueue.runRequest((link) => link.readLogPage(cursor));
        if (!page || store.getState().paired?.device.id !== deviceId) return false;
        const hasAdvanced = page.nextCursor !== cursor;
        if (hasAdvanced) unsavedPages.push(page);
        if (page.remainingCount === 0) return true;
        if (!hasAdvanced) return false;
        if (unsavedPages.length === PAGES_PER_SAVE)
          await this.savePages(unsavedPages.splice(0), deviceId);

        cursor = page.nextCursor;
        downloadedCount += page.sessions.length + page.sleepNights.length + page.invalidCount;
        store.setState({
          downloadProgress: { downloadedCount, totalCount: downloadedCount + page.remainingCount },
        });
      }
    } finally {
      await this.savePages(unsavedPages, deviceId);
    }
  }

  /** `updatedAt` derives from the entry, so that every phone stores an identical record. */
  private async savePages(pages: readonly LogPage[], deviceId: string): Promise<void> {
    const { crashReporter, localValues, records } = this.context;
    const lastPage = pages.at(-1);
    if (!lastPage) return;

    const sessions = pages.flatMap((page) => page.sessions);
    const nights = pages.flatMap((page) => page.sleepNights);
    await records.insertMissingRecords(
      'therapySessions',
      sessions.map((session) => ({
        ...session,
        deviceId,
        source: 'device',
        updatedAt: session.endedAt,
      })),
    );
    await records.insertMissingRecords(
      'sleepNights',
      nights.map((night) => ({
        ...night,
        deviceId,
        updatedAt: Math.max(0, Date.parse(night.nightOf)),
      })),
    );
    await localValues.writeValue(getLogCursorValue(deviceId), lastPage.nextCursor);

    const invalidCount = sum(pages, (page) => page.invalidCount);
    if (invalidCount > 0) {
      crashReporter.reportError(
        new Error(`Skipped ${invalidCount} invalid log entries`),
        'device.invalidLogEntry',
      );
    }
  }
}
