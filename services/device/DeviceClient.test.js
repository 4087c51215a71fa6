import {
    createConnectedFixture,
    createFirmware,
    runUntilSettled,
    transferFirmware,
} from '../../test/fakes/simulatedClient';
import vectors from '../../test/fixtures/protocol-vectors.json';
import { COMMAND, STATUS } from '../protocol/commands';
import { ALARM_FLAG } from '../protocol/sample';

let client;
let device;
let connectClient;

beforeEach(async () => {
    jest.useFakeTimers({ now: 1_799_390_472_000 });
    ({ client, device, connectClient } = await createConnectedFixture());
});

test('reads a live reading', async () => {
    device.setLiveOverrides({ onMv: -700, offMv: null, tempC: -12.5 });

    await expect(runUntilSettled(client.readLiveReading())).resolves.toMatchObject({
        onMv: -700,
        offMv: null,
        tempC: -12.5,
        batteryPct: 86,
        alarmFlags: ALARM_FLAG.ON,
    });
});

test.each([
    [STATUS.REJECTED, 'DeviceError', 'device_rejected'],
    [STATUS.BUSY, 'DeviceError', 'device_busy'],
    [STATUS.OUT_OF_RANGE, 'DeviceError', 'out_of_range'],
    [0x7f, 'ProtocolError', 'invalid_response'],
])('status %i rejects with the %s %s and keeps the link', async (status, name, code) => {
    device.forceStatus(status, { command: COMMAND.LIVE_READING, count: Infinity });

    await expect(runUntilSettled(client.readLiveReading())).rejects.toMatchObject({ name, code });
    await expect(runUntilSettled(client.readConfig())).resolves.toEqual(vectors.configRead.values);
});

describe('archive', () => {
    test('reads the index range', async () => {
        device.overwriteOldestRecords(40);

        await expect(runUntilSettled(client.readArchiveCount())).resolves.toEqual({
            recordCount: 210,
            firstIndex: 40,
            archiveId: 1,
        });
    });

    test('reads a shortened last page', async () => {
        await expect(runUntilSettled(client.readArchivePage(240, 20))).resolves.toEqual(
            device.getArchiveRecords().slice(240),
        );
    });

    test('rejects an overwritten index', async () => {
        device.overwriteOldestRecords(40);

        await expect(runUntilSettled(client.readArchivePage(39, 20))).rejects.toMatchObject({ code: 'out_of_range' });
    });
});

describe('configuration', () => {
    test('writes only the given fields', async () => {
        await runUntilSettled(client.writeConfig({ acMaxV: 1.15 }));

        expect(device.getState().config).toEqual({ ...vectors.configRead.values, acMaxV: 1.15 });
        expect(device.getCommandLog(COMMAND.CONFIG_WRITE)[0].payload).toHaveLength(4);
    });

    test.each([
        ['acMaxV', 101],
        ['onMaxMv', -1600],
    ])('names the rejected field %s, and nothing is applied', async (field, value) => {
        const write = client.writeConfig({ measureIntervalS: 60, [field]: value });

        await expect(runUntilSettled(write)).rejects.toMatchObject({ code: 'out_of_range', details: { field } });
        expect(device.getState().config).toEqual(vectors.configRead.values);
    });

    test("does not take a resent write's second acknowledgement for the next write's", async () => {
        device.setResponseDelay(2500);
        await runUntilSettled(client.writeConfig({ measureIntervalS: 60 }));

        await expect(runUntilSettled(client.writeConfig({ acMaxV: 101 }))).rejects.toMatchObject({
            code: 'out_of_range',
        });
    });
});

describe('clock', () => {
    test.each([
        ['a lost response', () => device.dropNextResponse()],
        ['a late response', () => device.delayNextResponse(2500)],
        ['busy responses', () => device.forceStatus(STATUS.BUSY, { count: 6 })],
    ])('reports one round trip after %s', async (_description, injectFault) => {
        injectFault();

        const { unixSeconds, requestedAtMs, respondedAtMs } = await runUntilSettled(client.readClock());

        expect(respondedAtMs - requestedAtMs).toBeLessThanOrEqual(90);
        expect(Math.abs(unixSeconds * 1000 - requestedAtMs)).toBeLessThan(1000);
    });

    test.each([60_000, -60_000])('repeats a read during which the phone clock moves by %i ms', async (jumpMs) => {
        const clockReading = client.readClock();
        jest.setSystemTime(Date.now() + jumpMs);

        const { requestedAtMs, respondedAtMs } = await runUntilSettled(clockReading);

        expect(Math.abs(respondedAtMs - requestedAtMs)).toBeLessThanOrEqual(90);
    });

    test('rejects when every read is too slow to measure a drift', async () => {
        device.setResponseDelay(2500);

        await expect(runUntilSettled(client.readClock())).rejects.toMatchObject({ code: 'device_busy' });
    });

    test('a clock set that is resent twice carries the current time', async () => {
        device.setClockOffset(-300);
        device.dropNextResponse({ count: 2 });

        await runUntilSettled(
            client.setClock(() => ({ unixSeconds: Math.floor(Date.now() / 1000), utcOffsetMinutes: -210 })),
        );

        expect(device.getCommandCount(COMMAND.CLOCK_SET)).toBe(3);
        expect(device.getState()).toMatchObject({ clockOffsetS: 0, utcOffsetMinutes: -210 });
    });
});

describe('firmware', () => {
    const firmware = createFirmware();

    test.each([
        ['arrives', 0],
        ['is lost', 1],
    ])('the device returns with the new image when the finish acknowledgement %s', async (_description, count) => {
        device.dropNextResponse({ command: COMMAND.FIRMWARE_FINISH, count });

        await runUntilSettled(transferFirmware(client, firmware));

        const { info } = await runUntilSettled(connectClient());
        expect(info).toMatchObject({ firmwareVersion: '2.10.0', imageCrc32: firmware.imageCrc32 });
    });

    test('finishing an incomplete image is rejected', async () => {
        await runUntilSettled(client.startFirmware(firmware.headerBytes));

        await expect(runUntilSettled(client.finishFirmware(firmware.imageCrc32))).rejects.toMatchObject({
            code: 'device_rejected',
        });
    });

    test('finishing on a closed link is rejected', async () => {
        device.dropLink();

        await expect(client.finishFirmware(firmware.imageCrc32)).rejects.toMatchObject({ code: 'link_lost' });
    });
});
