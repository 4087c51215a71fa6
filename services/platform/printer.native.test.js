import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { printer } from './printer';
import { getLastSharedFile } from '../../test/fakes/fakeExpoSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => jest.requireActual('../../test/fakes/fakeExpoSharing'));

const REPORT = { html: '<p>Report</p>', fileName: 'visit.pdf' };
const OUTPUT_URI = new File(Paths.cache, 'Print/output.pdf').uri;

beforeEach(() => {
    printToFileAsync.mockImplementation(async () => {
        new File(OUTPUT_URI).create({ intermediates: true });
        return { uri: OUTPUT_URI };
    });
});

test('moves the PDF to the given name and shares it', async () => {
    await printer.sharePdf(REPORT);

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/visit\.pdf$/), {
        mimeType: 'application/pdf',
    });
    expect(getLastSharedFile().exists).toBe(true);
    expect(new File(OUTPUT_URI).exists).toBe(false);
});

test('prints A4 with margins in the form that the platform reads', async () => {
    await printer.sharePdf(REPORT);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
        width: 595,
        height: 842,
        ...Platform.select({
            ios: { html: REPORT.html, margins: { top: 40, right: 40, bottom: 40, left: 40 } },
            android: { html: '<p>Report</p><style>@page { margin: 40pt; }</style>', textZoom: 100 },
        }),
    });
});

test('fails with print_failed when rendering fails', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('PDF was not rendered'));

    await expect(printer.sharePdf(REPORT)).rejects.toMatchObject({ code: 'print_failed' });
});
