import { openScriptedLink } from '../../test/fakes/scriptedLink';
import { COMMAND } from '../protocol/commands';
import { TransportError } from './transport';

const createPendingPromise = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());

test.each([
    [23, 44, [20, 20, 10]],
    [517, 512, [512, 6]],
])('at MTU %i, fragments a payload of %i bytes into %j', async (mtu, payloadLength, expectedLengths) => {
    const script = await openScriptedLink({ getMtu: () => mtu });

    script.sendRequest(COMMAND.CONFIG_WRITE, { payload: new Uint8Array(payloadLength) });
    await jest.advanceTimersByTimeAsync(0);

    expect(script.connection.write.mock.calls.map(([fragment]) => fragment.length)).toEqual(expectedLengths);
});

test.each([
    [true, [true, false, false]],
    [false, [true, true, true]],
])('with supportsWriteWithoutResponse %s, withResponse is %j', async (supportsWriteWithoutResponse, expected) => {
    const script = await openScriptedLink({ supportsWriteWithoutResponse });

    script.requestPages([0, 20, 40]);
    await jest.advanceTimersByTimeAsync(0);

    expect(script.connection.write.mock.calls.map(([, { withResponse }]) => withResponse)).toEqual(expected);
});

test('the first write waits for pairing without a timeout', async () => {
    const script = await openScriptedLink({ write: createPendingPromise });

    const outcome = script.sendRequest(COMMAND.LIVE_READING);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(outcome).toEqual({});
});

test('a later write that never settles fails the link after 2 s', async () => {
    const script = await openScriptedLink();
    script.requestPages([0]);
    await script.receivePage(0);
    script.connection.write.mockImplementation(createPendingPromise);

    const outcome = script.sendRequest(COMMAND.LIVE_READING);
    await jest.advanceTimersByTimeAsync(2000);

    expect(outcome.error.code).toBe('link_failed');
    expect(script.onClose).toHaveBeenCalledWith(outcome.error);
});

test('a failed write is resent like a lost frame', async () => {
    const script = await openScriptedLink();
    script.connection.write.mockRejectedValueOnce(new TransportError('write_failed', 'write failed'));

    script.sendRequest(COMMAND.LIVE_READING);
    await jest.advanceTimersByTimeAsync(2000);

    expect(script.getSentCommands()).toEqual([COMMAND.LIVE_READING]);
});

test.each(['pairing_failed', 'bond_lost', 'link_lost'])('a write error %s closes the link at once', async (code) => {
    const script = await openScriptedLink();
    script.connection.write.mockRejectedValue(new TransportError(code, 'write failed'));

    const outcome = script.sendRequest(COMMAND.LIVE_READING);
    await jest.runAllTimersAsync();

    expect(outcome.error.code).toBe(code);
    expect(script.connection.write).toHaveBeenCalledTimes(1);
});
