import testLogins from '../../../dev/testLogins.json';
import {
    downloadArchive,
    downloadWithInterruption,
    getSessions,
    launchWithArchive,
} from '../../../test/support/archiveHarness';
import { createSamples } from '../../../test/support/archiveRecords';
import { launchWithFirmwareFile, runUpdate } from '../../../test/support/firmwareHarness';
import { readSharedReport } from '../../../test/support/reportText';
import {
    advanceUntilSettled,
    connectTestDevice,
    launchConnectedStores,
    launchTestStores,
} from '../../../test/support/storeHarness';
import { COMMAND, STATUS } from '../../../services/protocol/commands';
import { AppError } from '../../../utils/errors';

const DAY = '2027-01-08';

const getNewestVisit = (app) => app.visits.getState().visits[0];

async function shareDayReport(app) {
    await advanceUntilSettled(app.report.getState().shareDayReport(DAY));
    return readSharedReport(app.printer);
}

async function launchWithDownload(samples) {
    const app = await launchWithArchive(samples);
    await downloadArchive(app);
    return app;
}

describe('contents', () => {
    test('orders sites by shock hazard, under-protection, over-protection, then time', async () => {
        const overrides = [{}, { offMv: -1300 }, {}, { offMv: -700 }, { acV: 20 }];
        const devices = overrides.map((liveOverrides, index) => ({ serial: `CP-${index}`, liveOverrides }));
        const app = await launchTestStores({ devices });
        for (const device of app.simulator.devices) {
            await connectTestDevice(app, device);
        }

        const { overview } = await shareDayReport(app);

        expect(overview.match(/CP-\d/g)).toEqual(['CP-4', 'CP-3', 'CP-1', 'CP-0', 'CP-2']);
    });

    test('holds the reading of the last second', async () => {
        const app = await launchConnectedStores();
        app.device.setLiveOverrides({ onMv: -1000, offMv: -777 });
        await jest.advanceTimersByTimeAsync(2000);

        expect((await shareDayReport(app)).sites[0]).toContain('As left 09:41 −1000 −777 223');
    });

    test('assesses a site whose interrupter cycle ran only during the visit', async () => {
        const continuous = { onMv: -1100, offMv: null, acV: 2 };
        const app = await launchConnectedStores({ devices: [{ serial: 'CP-1', liveOverrides: continuous }] });
        for (const overrides of [{ ...continuous, offMv: -777 }, continuous]) {
            app.device.setLiveOverrides(overrides);
            await jest.advanceTimersByTimeAsync(60_000);
        }

        const { sites } = await shareDayReport(app);

        expect(sites[0]).toContain('Under-protected OFF potential −777 mV');
        expect(sites[0]).toMatch(/As found 09:41 −1100 — .* Last OFF 09:42 −1100 −777 .* As left 09:43 −1100 — /);
    });

    test('shows the AC peak beside a shock hazard that has ended', async () => {
        const app = await launchConnectedStores();
        for (const acV of [22.5, 2]) {
            app.device.setLiveOverrides({ acV });
            await jest.advanceTimersByTimeAsync(2000);
        }
        await connectTestDevice(app, app.simulator.devices[1]);

        expect((await shareDayReport(app)).overview).toContain('22.50 Protected Shock hazard');
    });

    test('states an alarm that the device was left in', async () => {
        const app = await launchConnectedStores({ devices: [{ serial: 'CP-1', liveOverrides: { onMv: -1700 } }] });

        expect((await shareDayReport(app)).sites[0]).toContain('ON alarm on the device −1700 mV is outside');
    });

    test('keeps the time zone of the visit after the phone changes zone', async () => {
        const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(480);
        const app = await launchConnectedStores();
        offsetSpy.mockRestore();

        expect((await shareDayReport(app)).overview).toMatch(/· 7 Jan 2027 .* 22:41 \(UTC-08:00\)/);
    });

    test('states no requested value for a field that changed without being sent', async () => {
        const app = await launchConnectedStores();
        const { beginChanges, addUnrequestedChange } = app.changeLog.getState();
        const [{ batchId }] = await beginChanges(app.device.serial, [{ field: 'acMaxV', oldValue: 15, newValue: 10 }]);
        await addUnrequestedChange(batchId, { field: 'interruptOnS', oldValue: 12, storedValue: 8 });

        expect((await shareDayReport(app)).sites[0]).toContain('12 s No change Mismatch');
    });

    test('holds only the visits of the signed-in user', async () => {
        const app = await launchConnectedStores();
        await app.auth.getState().signOut();
        await advanceUntilSettled(app.auth.getState().signIn(testLogins.find(({ role }) => role === 'technician')));
        await connectTestDevice(app, app.simulator.devices[1]);

        const { overview, sites } = await shareDayReport(app);

        expect(overview).toContain('Visited by Field Technician');
        expect(sites).toEqual([expect.stringContaining('Korfez KM 18')]);
    });

    test('uses the language and the unit of the app', async () => {
        const app = await launchTestStores({ languageCode: 'tr' });
        app.device.setLiveOverrides({ onMv: -1350, offMv: -980, outV: 12.45 });
        await connectTestDevice(app);
        await app.preferences.getState().setPreference('potentialUnit', 'V');

        expect((await shareDayReport(app)).sites[0]).toContain('Son ölçüm 09:41 −1,350 −0,980 0,370 12,45');
    });

    test('does not change when the criteria change, the session grows and the device is forgotten', async () => {
        const app = await launchWithDownload(createSamples(100));
        app.connection.getState().disconnectDevice();
        const { sites } = await shareDayReport(app);

        jest.setSystemTime(Date.now() + 86_400_000);
        await app.criteria.getState().saveCriteria({ minMv: -1300, maxMv: -1100 });
        app.device.appendRecords(96);
        await connectTestDevice(app);
        await downloadArchive(app);
        await app.sites.getState().forgetSite(app.device.serial);

        expect((await shareDayReport(app)).sites).toEqual(sites);
    });

    test.each([
        ['new_image', 'Firmware 2.3.1 2.4.0 Verified'],
        ['never_returns', 'Firmware: Unverified'],
    ])('states the result of a firmware update that ends with %s', async (rebootOutcome, expectedText) => {
        const app = await launchWithFirmwareFile();
        app.device.setRebootOutcome(rebootOutcome);
        await runUpdate(app);

        expect((await shareDayReport(app)).sites[0]).toContain(expectedText);
    });

    test('states that a visit has no reading', async () => {
        const app = await launchTestStores();
        app.device.forceStatus(STATUS.BUSY, { command: COMMAND.LIVE_READING, count: 1000 });
        await connectTestDevice(app);

        expect((await shareDayReport(app)).sites[0]).toContain('No reading was received');
    });
});

describe('archives', () => {
    test('one failing record lowers the protected share and is listed', async () => {
        const app = await launchWithDownload(createSamples(2000, (position) => position === 4 && { offMv: -700 }));

        const [site] = (await shareDayReport(app)).sites;

        expect(site).toContain('Protected 1,999 99.9% Under-protected 1 0.1%');
        expect(site).toContain('Under-protected 1 Dec 2026 01:00 15 min −700');
    });

    test.each([
        ['one record', createSamples(1)],
        ['a flat series', createSamples(500)],
        ['no measured potential', createSamples(500, () => ({ onMv: null, offMv: null }))],
    ])('draws the chart of %s', async (_, samples) => {
        const { html } = await shareDayReport(await launchWithDownload(samples));

        expect(html).toContain('class="chart"');
        expect(html).not.toMatch(/NaN|Infinity|undefined/);
    });

    test('keeps the findings of all downloaded records after they are deleted', async () => {
        const overridesByPosition = { 4: { offMv: -700 }, 2900: { acV: 16 } };
        const app = await launchWithDownload(createSamples(3000, (position) => overridesByPosition[position]));
        await app.archives.getState().deleteSession(getSessions(app)[0].id);

        expect((await shareDayReport(app)).sites[0]).toMatch(/reach 16.00 V AC.* between −700 mV and −980 mV/);
    });

    test('states that a download is incomplete until it is resumed', async () => {
        const app = await launchWithArchive(1200);
        await downloadWithInterruption(app, 600, app.download.getState().cancelDownload);
        const remainingCount = 1200 - getSessions(app)[0].recordCount;
        expect((await shareDayReport(app)).sites[0]).toContain(
            `The newest ${remainingCount} records were not downloaded`,
        );

        await downloadArchive(app);

        expect((await shareDayReport(app)).sites[0]).not.toContain('not downloaded');
    });

    test('states that the records were deleted', async () => {
        const app = await launchWithDownload(100);
        await app.archives.getState().deleteSession(getSessions(app)[0].id);

        expect((await shareDayReport(app)).sites[0]).toContain('100 records These records were later deleted');
    });

    test('states that the records are unreadable', async () => {
        const app = await launchWithDownload(100);
        app.asyncStorage.entries.set(`archiveChunk/${getSessions(app)[0].id}/0`, 'corrupt');

        expect((await shareDayReport(app)).sites[0]).toContain('100 records These records could not be read');
    });
});

describe('document', () => {
    test('escapes site names and notes', async () => {
        const app = await launchConnectedStores({ devices: [{ serial: 'CP-1', config: { siteName: '<img src=x>' } }] });
        app.visits.getState().setNote(getNewestVisit(app).id, '<script>"a" & b</script>');

        const { html } = await shareDayReport(app);

        expect(html).toContain('&lt;script&gt;&quot;a&quot; &amp; b&lt;/script&gt;');
        expect(html).not.toMatch(/<img|<script/);
    });

    test('refers to no external resource', async () => {
        const { html } = await shareDayReport(await launchWithDownload(100));

        expect(html).toMatch(/^<!DOCTYPE html>/i);
        expect(html).not.toMatch(/https?:|src=|href=|@import|url\([^#]/);
    });

    test('has a safe file name for any serial', async () => {
        const app = await launchConnectedStores({ devices: [{ serial: '../a:b' }] });

        await advanceUntilSettled(app.report.getState().shareVisitReport(getNewestVisit(app).id));

        expect(readSharedReport(app.printer).fileName).toBe('Katovolt_2027-01-08____a_b.pdf');
    });

    test('a second request during the first makes no second document', async () => {
        const app = await launchConnectedStores();
        const { shareDayReport: startReport } = app.report.getState();

        await advanceUntilSettled(Promise.all([startReport(DAY), startReport(DAY)]));

        expect(app.printer.sharedDocuments).toHaveLength(1);
    });

    test('shows a print failure and ends the busy state', async () => {
        const app = await launchConnectedStores();
        app.printer.sharePdf = () => Promise.reject(new AppError('print_failed', 'printing failed'));

        await advanceUntilSettled(app.report.getState().shareDayReport(DAY));

        expect(app.toasts.getState().toast.title).toBe('The PDF could not be made');
        expect(app.report.getState().activeReportId).toBeNull();
    });
});
