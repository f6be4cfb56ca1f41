import { Mutex } from 'async-mutex';

import { type DeviceLink, LINK_ERROR_CODES } from '../../ports/DeviceLink';
import type { CommandOutcome, DeviceCommand } from '../../schemas/deviceProtocol';
import { type DeviceStore, selectIsConnected } from '../../stores/deviceStore';

/** `discarded` means that the command was never sent. */
export type QueuedOutcome = CommandOutcome | { kind: 'discarded' };

/** `buildCommand` runs when the command's turn comes, and returns null to discard it. */
export type CommandSender = (buildCommand: () => DeviceCommand | null) => Promise<QueuedOutcome>;

const USER_COMMAND_PRIORITY = 1;

/** Orders requests to the paired unit: Stop at once, then the user's commands, then the rest. */
export class CommandQueue {
  private readonly mutex = new Mutex();
  private generation = 0;

  constructor(
    private readonly link: DeviceLink,
    private readonly store: DeviceStore,
  ) {}

  /**
   * Call at the moment of a tap. The sender discards every command that has not been written by
   * the time of the next Stop, link loss or move to the background.
   */
  createSender(): CommandSender {
    const generation = this.generation;
    return (buildCommand) =>
      this.mutex.runExclusive<QueuedOutcome>(() => {
        const command = generation === this.generation ? buildCommand() : null;
        return command ? this.sendCommand(command) : { kind: 'discarded' };
      }, USER_COMMAND_PRIORITY);
  }

  /** Does not wait for the request in flight. The link writes in call order, so Stop runs last. */
  sendStop(): Promise<CommandOutcome> {
    this.discardQueuedCommands();
    return this.sendCommand({ name: 'stop' });
  }

  discardQueuedCommands(): void {
    this.generation += 1;
  }

  /** Runs a request that Stop does not discard. Resolves to null if the unit is not connected. */
  runRequest<Result>(request: (link: DeviceLink) => Promise<Result>): Promise<Result | null> {
    return this.mutex.runExclusive(() =>
      selectIsConnected(this.store.getState()) ? request(this.link) : null,
    );
  }

  private async sendCommand(command: DeviceCommand): Promise<CommandOutcome> {
    // During a search by serial, the link may be connected to someone else's unit.
    if (!selectIsConnected(this.store.getState())) {
      return { kind: 'unconfirmed', code: LINK_ERROR_CODES.notConnected };
    }
    return this.link.sendCommand(command);
  }
}
