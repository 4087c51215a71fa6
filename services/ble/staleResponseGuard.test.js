import { openScriptedLink } from '../../test/fakes/scriptedLink';
import { COMMAND, STATUS } from '../protocol/commands';

const { ARCHIVE_PAGE, CONFIG_READ, LIVE_READING } = COMMAND;
const OLD_PAYLOAD = Uint8Array.of(STATUS.OK, 1);
const NEW_PAYLOAD = Uint8Array.of(STATUS.OK, 2);

let script;

const answerBarrier = () => script.receivePage(script.getSentOffsets().at(-1), STATUS.OUT_OF_RANGE);

async function completeReadAfter(delayMs) {
    script.sendRequest(CONFIG_READ);
    await jest.advanceTimersByTimeAsync(delayMs);
    await script.receiveResponse(CONFIG_READ, OLD_PAYLOAD);
}

async function cancelSentRead() {
    const controller = new AbortController();
    script.sendRequest(CONFIG_READ, { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);
    controller.abort();
}

beforeEach(async () => {
    jest.useFakeTimers();
    script = await openScriptedLink();
});

test.each([
    ['a duplicated response', () => completeReadAfter(0)],
    ['the response to a cancelled request', cancelSentRead],
])('%s does not answer the next request', async (_description, startEarlierRead) => {
    await startEarlierRead();

    const outcome = script.sendRequest(CONFIG_READ);
    await jest.advanceTimersByTimeAsync(90);
    await script.receiveResponse(CONFIG_READ, OLD_PAYLOAD);
    await jest.advanceTimersByTimeAsync(300);
    await script.receiveResponse(CONFIG_READ, NEW_PAYLOAD);

    expect(outcome.value.payload).toEqual(NEW_PAYLOAD);
});

test.each([
    ['a resent request', () => completeReadAfter(2000)],
    ['a cancelled request that timed out', () => cancelSentRead().then(() => jest.advanceTimersByTimeAsync(2000))],
])('the late response to %s does not answer the next request', async (_description, startEarlierRead) => {
    await startEarlierRead();
    await jest.advanceTimersByTimeAsync(30_000);

    const outcome = script.sendRequest(CONFIG_READ);
    await script.receiveResponse(CONFIG_READ, OLD_PAYLOAD);
    await answerBarrier();
    await script.receiveResponse(CONFIG_READ, NEW_PAYLOAD);

    expect(outcome.value.payload).toEqual(NEW_PAYLOAD);
});

test('a page response, which may itself be late, does not replace the barrier', async () => {
    await completeReadAfter(2000);
    script.requestPages([0]);
    await script.receivePage(0);

    const outcome = script.sendRequest(CONFIG_READ);
    await script.receiveResponse(CONFIG_READ, OLD_PAYLOAD);

    expect(outcome).toEqual({});
});

test('sends no barrier when another command was answered since the resend', async () => {
    await completeReadAfter(2000);
    script.sendRequest(LIVE_READING);
    await script.receiveResponse(LIVE_READING, [STATUS.OK]);

    script.sendRequest(CONFIG_READ);
    await jest.advanceTimersByTimeAsync(0);

    expect(script.getSentCommands()).not.toContain(ARCHIVE_PAGE);
});

test('sends a poll one second after the previous one without delay or barrier', async () => {
    await completeReadAfter(90);
    await jest.advanceTimersByTimeAsync(910);

    script.sendRequest(CONFIG_READ);

    expect(script.getSentCommands()).toEqual([CONFIG_READ, CONFIG_READ]);
});
