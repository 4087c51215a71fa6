import { openScriptedLink } from '../../test/fakes/scriptedLink';
import { COMMAND, STATUS } from '../protocol/commands';
import { LinkError } from './linkError';

const { ARCHIVE_PAGE, CONFIG_READ, FIRMWARE_START, LIVE_READING } = COMMAND;

let script;

beforeEach(async () => {
    jest.useFakeTimers({ now: 0 });
    script = await openScriptedLink();
});

describe('matching', () => {
    test.each([
        ['another command', CONFIG_READ, [STATUS.OK]],
        ['another offset', ARCHIVE_PAGE, [STATUS.OK, 20, 0, 0, 0]],
        ['a truncated offset', ARCHIVE_PAGE, [STATUS.OK, 0, 0]],
    ])('discards a response with %s', async (_description, command, payload) => {
        const [outcome] = script.requestPages([0]);

        await script.receiveResponse(command, payload);

        expect(outcome).toEqual({});
    });

    test('discards a duplicated page', async () => {
        const [, secondOutcome] = script.requestPages([0, 20]);

        await script.receivePage(0);
        await script.receivePage(0);

        expect(secondOutcome).toEqual({});
        expect(script.getSentOffsets()).toEqual([0, 20]);
    });
});

describe('timeout', () => {
    test('resends after 2 s', async () => {
        script.sendRequest(LIVE_READING);

        await jest.advanceTimersByTimeAsync(1999);
        expect(script.requests).toHaveLength(1);
        await jest.advanceTimersByTimeAsync(1);
        expect(script.requests).toHaveLength(2);
    });

    test('fails and closes the link after three attempts', async () => {
        const outcome = script.sendRequest(LIVE_READING);

        await jest.advanceTimersByTimeAsync(6000);

        expect(script.requests).toHaveLength(3);
        expect(outcome.error).toBeInstanceOf(LinkError);
        expect(script.onClose.mock.calls).toEqual([[expect.objectContaining({ code: 'link_failed' })]]);
        expect(script.connection.disconnect).toHaveBeenCalled();
    });

    test('runs only for the oldest request', async () => {
        script.requestPages([0, 20, 40]);

        for (const offset of [0, 20, 40]) {
            await jest.advanceTimersByTimeAsync(1900);
            await script.receivePage(offset);
        }

        expect(script.getSentOffsets()).toEqual([0, 20, 40]);
    });

    test('is not restarted by a newer request', async () => {
        script.requestPages([0]);
        await jest.advanceTimersByTimeAsync(1500);

        script.requestPages([20]);
        await jest.advanceTimersByTimeAsync(500);

        expect(script.getSentOffsets()).toEqual([0, 20, 0]);
    });

    test('starts when the write has completed', async () => {
        script.connection.write.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1500)));
        script.sendRequest(LIVE_READING);

        await jest.advanceTimersByTimeAsync(3499);
        expect(script.connection.write).toHaveBeenCalledTimes(1);
        await jest.advanceTimersByTimeAsync(1);
        expect(script.connection.write).toHaveBeenCalledTimes(2);
    });

    test('stops when the request is answered', async () => {
        script.sendRequest(LIVE_READING);

        await script.receiveResponse(LIVE_READING, [STATUS.OK]);

        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('lost and corrupt frames', () => {
    test.each([
        ['a bad CRC', () => script.receiveCorruptFrame()],
        ['status 0x01 under any command', () => script.receiveResponse(0x23, [STATUS.BAD_CRC])],
    ])('%s costs one resend of the oldest request', async (_description, receiveFault) => {
        const outcomes = script.requestPages([0, 20, 40]);

        await receiveFault();
        expect(script.getSentOffsets()).toEqual([0, 20, 40, 0]);
        for (const offset of [20, 40, 0]) {
            await script.receivePage(offset);
        }

        expect(script.requests).toHaveLength(4);
        expect(outcomes.map(({ value }) => value.payload[1])).toEqual([0, 20, 40]);
    });

    test('a corrupt frame without a pending request is ignored', async () => {
        await script.receiveCorruptFrame();

        expect(script.onClose).not.toHaveBeenCalled();
    });

    test('three corrupt responses fail the link', async () => {
        const outcome = script.sendRequest(LIVE_READING);

        for (let count = 0; count < 3; count += 1) {
            await script.receiveCorruptFrame();
        }

        expect(outcome.error.code).toBe('link_failed');
    });

    test('a response to a later request resends the older ones at once', async () => {
        script.requestPages([0, 20, 40, 60]);

        await script.receivePage(40);

        expect(script.getSentOffsets()).toEqual([0, 20, 40, 60, 0, 20]);
    });

    test('a response to a resent request resends nothing', async () => {
        script.requestPages([0, 20, 40]);
        await jest.advanceTimersByTimeAsync(2000);

        await script.receivePage(0);

        expect(script.getSentOffsets()).toEqual([0, 20, 40, 0]);
    });

    test('a page that is skipped three times fails the link', async () => {
        const [outcome] = script.requestPages([0]);

        for (const offset of [20, 40, 60]) {
            script.requestPages([offset]);
            await script.receivePage(offset);
        }

        expect(outcome.error.code).toBe('link_failed');
        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('busy device', () => {
    test('resends after 500 ms, before any waiting request', async () => {
        script.sendRequest(LIVE_READING);
        script.sendRequest(CONFIG_READ);
        await script.receiveResponse(LIVE_READING, [STATUS.BUSY]);

        await jest.advanceTimersByTimeAsync(499);
        expect(script.getSentCommands()).toEqual([LIVE_READING]);
        await jest.advanceTimersByTimeAsync(1);
        expect(script.getSentCommands()).toEqual([LIVE_READING, LIVE_READING]);
    });

    test.each([
        [CONFIG_READ, 10_000],
        [FIRMWARE_START, 40_000],
    ])('command %i ends as busy after %i ms and the link stays up', async (command, expectedMs) => {
        const outcome = script.sendRequest(command);

        while (Date.now() < 60_000) {
            await script.receiveResponse(command, [STATUS.BUSY]);
            await jest.advanceTimersByTimeAsync(500);
        }

        expect(outcome.value).toMatchObject({ status: STATUS.BUSY, respondedAtMs: expectedMs });
        expect(script.onClose).not.toHaveBeenCalled();
    });
});
