import { COMMAND, STATUS } from '../../services/protocol/commands';
import { ALARM_FLAG } from '../../services/protocol/sample';
import {
    createConnectedFixture,
    createFirmware,
    downloadSamples,
    runUntilSettled,
    transferFirmware,
} from '../../test/fakes/simulatedClient';

let client;
let device;
let connectClient;

beforeEach(async () => {
    jest.useFakeTimers({ now: 1_799_390_472_000 });
    ({ client, device, connectClient } = await createConnectedFixture());
});

describe('live reading', () => {
    test.each([
        [{ onMv: -950, offMv: -1200, acV: 15 }, 0],
        [{ onMv: -949, offMv: -1201, acV: 15.01 }, ALARM_FLAG.ON | ALARM_FLAG.OFF | ALARM_FLAG.AC],
        [{ onMv: null, offMv: null, acV: null }, 0],
    ])('%j has alarmFlags %i', async (values, alarmFlags) => {
        device.setLiveOverrides(values);

        await expect(runUntilSettled(client.readLiveReading())).resolves.toMatchObject({ ...values, alarmFlags });
    });

    test.each([
        [{ interruptOffS: 0 }, { offMv: null, alarmFlags: 0 }],
        [{ interruptOnS: 0 }, { outV: 0, outA: 0, alarmFlags: ALARM_FLAG.ON | ALARM_FLAG.OFF }],
    ])('the interrupter setting %j gives %j', async (fields, expected) => {
        device.setConfig(fields);

        await expect(runUntilSettled(client.readLiveReading())).resolves.toMatchObject(expected);
    });
});

describe('archive', () => {
    test.each([
        ['replaceArchive', 21, { recordCount: 21, firstIndex: 0, archiveId: 2 }],
        ['appendRecords', 30, { recordCount: 280, firstIndex: 0, archiveId: 1 }],
        ['eraseArchive', undefined, { recordCount: 0, firstIndex: 250, archiveId: 2 }],
        ['setReportedRecordCount', 1_000_001, { recordCount: 1_000_001, firstIndex: 0, archiveId: 1 }],
    ])('%s(%p) gives %j', async (controlName, argument, expected) => {
        device[controlName](argument);

        await expect(runUntilSettled(client.readArchiveCount())).resolves.toEqual(expected);
    });

    test('serves given records at their absolute indexes', async () => {
        const records = device.getArchiveRecords().slice(0, 3);
        device.replaceArchive(records.slice(0, 2), { firstIndex: 500 });
        device.appendRecords(records.slice(2));

        await expect(runUntilSettled(client.readArchivePage(501, 20))).resolves.toEqual(records.slice(1));
    });

    test('answers the chosen page with no samples', async () => {
        device.setEmptyPageIndex(105);

        await expect(runUntilSettled(client.readArchivePage(100, 20))).resolves.toEqual([]);
    });

    test('drops the link once, after delivering the pages before the chosen record', async () => {
        const samples = [];
        device.dropLinkAtRecord(100);

        await expect(runUntilSettled(downloadSamples(client, 250, { samples }))).rejects.toMatchObject({
            code: 'link_lost',
        });

        expect(samples).toHaveLength(100);
        const nextClient = await runUntilSettled(connectClient());
        await expect(runUntilSettled(downloadSamples(nextClient, 250))).resolves.toHaveLength(250);
    });
});

describe('configuration', () => {
    test('stores an overriding value only for a written field', async () => {
        device.setStoredValueOverrides({ measureIntervalS: 59, acMaxV: 1 });

        await runUntilSettled(client.writeConfig({ measureIntervalS: 60 }));

        expect(device.getState().config).toMatchObject({ measureIntervalS: 59, acMaxV: 15 });
    });

    test.each([
        [undefined, 'measureIntervalS'],
        ['acMaxV', 'acMaxV'],
    ])('a forced status 0x04 with field %p rejects %s', async (field, expectedField) => {
        device.forceStatus(STATUS.OUT_OF_RANGE, { command: COMMAND.CONFIG_WRITE, field });

        const write = client.writeConfig({ measureIntervalS: 60, acMaxV: 10 });

        await expect(runUntilSettled(write)).rejects.toMatchObject({ details: { field: expectedField } });
    });
});

describe('firmware', () => {
    test.each([
        ['another model', 'CP-200', 86],
        ['a battery below 30%', 'CP-100', 29],
    ])('refuses to start with %s', async (_description, model, batteryPct) => {
        device.setBattery(batteryPct);

        const start = client.startFirmware(createFirmware({ model }).headerBytes);

        await expect(runUntilSettled(start)).rejects.toMatchObject({ code: 'device_rejected' });
    });

    test('refuses an image whose CRC differs from the header', async () => {
        const firmware = createFirmware();
        firmware.image[0] ^= 1;

        await expect(runUntilSettled(transferFirmware(client, firmware))).rejects.toMatchObject({
            code: 'device_rejected',
        });
    });

    test('keeps the old image when the link drops at a byte offset', async () => {
        device.dropLinkAtFirmwareOffset(1000);

        await expect(runUntilSettled(transferFirmware(client, createFirmware()))).rejects.toMatchObject({
            code: 'link_lost',
        });

        expect(device.getState()).toMatchObject({ firmwareVersion: '2.3.1', isRebooting: false });
    });

    test('is unreachable for the reboot duration', async () => {
        device.setRebootDuration(20_000);
        await runUntilSettled(transferFirmware(client, createFirmware()));
        const finishedAtMs = Date.now();

        await runUntilSettled(connectClient());

        expect(Math.floor((Date.now() - finishedAtMs) / 1000)).toBe(20);
    });

    test.each([
        ['old_image', { firmwareVersion: '2.3.1', isPoweredOn: true, isRebooting: false }],
        ['never_returns', { isPoweredOn: false }],
    ])('the reboot outcome %s gives %j', async (rebootOutcome, expectedState) => {
        device.setRebootOutcome(rebootOutcome);

        await runUntilSettled(transferFirmware(client, createFirmware()));
        await jest.runAllTimersAsync();

        expect(device.getState()).toMatchObject(expectedState);
    });
});

test('the command log keeps the last 2,000 requests and counts all', () => {
    for (let count = 0; count < 2500; count += 1) {
        device.logCommand(COMMAND.LIVE_READING, new Uint8Array(0), true);
    }

    expect(device.getCommandLog()).toHaveLength(2000);
    expect(device.getCommandCount(COMMAND.LIVE_READING)).toBe(2500);
});
