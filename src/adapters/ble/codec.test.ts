import { connectBleFixture, IDLE_STATUS } from '../../../test/support/bleLink';
import { buildSleepNight, buildTherapySession } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';

const toFrame = (message: unknown) => `${JSON.stringify(message)}\n`;

installFakeTime();

describe.each([23, 185])('at MTU %i', (mtu) => {
  async function connectWithStatusListener() {
    const fixture = await connectBleFixture({ mtu });
    const onStatus = jest.fn();
    fixture.link.subscribeToStatus(onStatus);
    return { ...fixture, onStatus };
  }

  test.each([
    ['an empty frame', '\n'],
    ['truncated JSON', '{"state":"runn\n'],
    ['JSON that is not an object', 'null\n'],
    ['invalid UTF-8', Buffer.from(toFrame({ ...IDLE_STATUS, firmware: '\xff' }), 'latin1')],
    ['a status with level 101', toFrame({ ...IDLE_STATUS, level: 101 })],
    ['a reply to no request', toFrame({ id: 99, ok: true, code: 'OK' })],
    ['a frame of 8,193 bytes', `${JSON.stringify(IDLE_STATUS).padEnd(8193)}\n`],
    ['a status at the end of an oversized frame', ' '.repeat(20_000) + toFrame(IDLE_STATUS)],
  ])('%s is dropped and the link keeps working', async (_name, frame) => {
    const { link, manager, onStatus } = await connectWithStatusListener();

    manager.server?.sendBytes(frame);

    expect(onStatus).not.toHaveBeenCalled();
    expect(await link.requestStatus()).toEqual({ kind: 'confirmed' });
    expect(onStatus.mock.calls).toEqual([[IDLE_STATUS]]);
  });

  test('a frame of 8,192 bytes is accepted', async () => {
    const { manager, onStatus } = await connectWithStatusListener();

    manager.server?.sendBytes(`${JSON.stringify(IDLE_STATUS).padEnd(8192)}\n`);

    expect(onStatus.mock.calls).toEqual([[IDLE_STATUS]]);
  });

  test('frames and multi-byte characters may span packet boundaries', async () => {
    const { manager, onStatus } = await connectWithStatusListener();
    const status = { ...IDLE_STATUS, firmware: '€'.repeat(40) };

    manager.server?.sendBytes(toFrame(status) + toFrame(IDLE_STATUS));

    expect(onStatus.mock.calls).toEqual([[status], [IDLE_STATUS]]);
  });
});

async function readLogWithReply(reply: object) {
  const { link, manager, simulator } = await connectBleFixture();
  simulator.injectFault('readLog', 'ignore');
  const page = link.readLogPage(null);
  await jest.advanceTimersByTimeAsync(0);
  manager.server?.sendBytes(toFrame({ id: 1, ok: true, code: 'OK', ...reply }));
  return page;
}

test('invalid log entries are counted and their neighbours are kept', async () => {
  const page = await readLogWithReply({
    page: {
      sessions: [
        { ...buildTherapySession(), meanLevel: 400 },
        buildTherapySession({ actualMinutes: 30 }),
      ],
      sleepNights: [buildSleepNight({ nightOf: '2027-01-05' }), 'corrupt'],
      nextCursor: '4',
      remainingCount: 0,
    },
  });

  expect(page).toMatchObject({
    sessions: [{ actualMinutes: 30 }],
    sleepNights: [{ nightOf: '2027-01-05' }],
    invalidCount: 2,
  });
});

test('a log reply without a page is an error', async () => {
  await expect(readLogWithReply({})).rejects.toMatchObject({ code: 'INVALID_REPLY' });
});
