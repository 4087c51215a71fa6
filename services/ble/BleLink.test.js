import { getEventListeners } from 'node:events';

import { openScriptedLink } from '../../test/fakes/scriptedLink';
import { COMMAND, STATUS } from '../protocol/commands';
import { EMPTY_PAYLOAD } from '../protocol/requests';
import { TransportError } from './transport';

const { ARCHIVE_PAGE, CONFIG_READ, CONFIG_WRITE, LIVE_READING } = COMMAND;
const LINK_LOST = new TransportError('link_lost', 'link lost');

beforeEach(() => jest.useFakeTimers());

describe('admission', () => {
    test.each([
        [0, 1],
        [3, 3],
        [200, 16],
    ])('a device window of %i allows %i pending pages', async (windowSize, expectedCount) => {
        const script = await openScriptedLink({ windowSize });

        script.requestPages(Array.from({ length: 20 }, (_, index) => index * 20));
        await jest.advanceTimersByTimeAsync(0);

        expect(script.requests).toHaveLength(expectedCount);
    });

    test('sends any other command alone and in order', async () => {
        const script = await openScriptedLink();
        script.requestPages([0]);
        script.sendRequest(LIVE_READING);
        script.requestPages([20]);

        await jest.advanceTimersByTimeAsync(0);
        expect(script.getSentCommands()).toEqual([ARCHIVE_PAGE]);
        await script.receivePage(0);
        expect(script.getSentCommands()).toEqual([ARCHIVE_PAGE, LIVE_READING]);
        await script.receiveResponse(LIVE_READING, [STATUS.OK]);
        expect(script.getSentCommands()).toEqual([ARCHIVE_PAGE, LIVE_READING, ARCHIVE_PAGE]);
    });

    test('a payload that cannot be encoded fails only its own request', async () => {
        const script = await openScriptedLink();

        const outcome = script.sendRequest(CONFIG_WRITE, { payload: new Uint8Array(513) });
        script.sendRequest(LIVE_READING);
        await jest.advanceTimersByTimeAsync(0);

        expect(outcome.error.code).toBe('invalid_length');
        expect(script.getSentCommands()).toEqual([LIVE_READING]);
    });
});

describe('cancellation', () => {
    test('sends nothing for an aborted signal', async () => {
        const script = await openScriptedLink();

        const outcome = script.sendRequest(CONFIG_WRITE, { signal: AbortSignal.abort() });
        await jest.runAllTimersAsync();

        expect(outcome.error.code).toBe('cancelled');
        expect(script.requests).toEqual([]);
    });

    test('rejects sent, busy and waiting requests at once, and sends none of them afterwards', async () => {
        const script = await openScriptedLink({ windowSize: 2 });
        const controller = new AbortController();
        const outcomes = script.requestPages([0, 20, 40], controller.signal);
        await script.receivePage(0, STATUS.BUSY);

        controller.abort();
        await jest.advanceTimersByTimeAsync(0);

        expect(outcomes.map(({ error }) => error.code)).toEqual(['cancelled', 'cancelled', 'cancelled']);
        await jest.runAllTimersAsync();
        expect(script.getSentOffsets()).toEqual([0, 20]);
    });

    test('unanswered cancelled pages delay the next request by one timeout', async () => {
        const script = await openScriptedLink();
        const controller = new AbortController();
        script.requestPages([0, 20, 40], controller.signal);
        await jest.advanceTimersByTimeAsync(0);

        controller.abort();
        script.sendRequest(LIVE_READING);

        await jest.advanceTimersByTimeAsync(1999);
        expect(script.getSentCommands()).not.toContain(LIVE_READING);
        await jest.advanceTimersByTimeAsync(1);
        expect(script.getSentCommands()).toContain(LIVE_READING);
    });

    test('removes its abort listener when the requests have settled', async () => {
        const script = await openScriptedLink();
        const { signal } = new AbortController();
        script.requestPages([0, 20], signal);

        await script.receivePage(0);
        await script.receivePage(20);

        expect(getEventListeners(signal, 'abort')).toHaveLength(0);
    });
});

describe('closing', () => {
    test('calls onClose before a pending rejection is observed', async () => {
        const script = await openScriptedLink();
        const request = script.link.sendRequest(LIVE_READING, EMPTY_PAYLOAD);
        const closeCallsAtRejection = request.catch(() => [...script.onClose.mock.calls]);

        script.reportDisconnect(LINK_LOST);

        await expect(closeCallsAtRejection).resolves.toEqual([[LINK_LOST]]);
    });

    test('calls onClose once when link loss is reported twice', async () => {
        const script = await openScriptedLink();

        script.reportDisconnect(LINK_LOST);
        script.reportDisconnect(LINK_LOST);

        expect(script.onClose).toHaveBeenCalledTimes(1);
    });

    test("rejects pending, waiting and later requests with the transport's error", async () => {
        const script = await openScriptedLink();
        const outcomes = [script.sendRequest(LIVE_READING), script.sendRequest(CONFIG_READ)];

        script.reportDisconnect(LINK_LOST);
        outcomes.push(script.sendRequest(LIVE_READING));
        await jest.advanceTimersByTimeAsync(0);

        expect(outcomes).toEqual(Array(3).fill({ error: LINK_LOST }));
    });

    test('disconnect rejects a pending request without calling onClose', async () => {
        const script = await openScriptedLink();
        const outcome = script.sendRequest(LIVE_READING);

        await script.link.disconnect();

        expect(outcome.error.code).toBe('link_lost');
        expect(script.onClose).not.toHaveBeenCalled();
    });

    test('disconnect stops the response, busy and decoder timers', async () => {
        const script = await openScriptedLink();
        script.requestPages([0, 20]);
        await script.receivePage(0, STATUS.BUSY);
        await script.receiveBytes(Uint8Array.of(0xa5));

        await script.link.disconnect();

        expect(jest.getTimerCount()).toBe(0);
    });
});
