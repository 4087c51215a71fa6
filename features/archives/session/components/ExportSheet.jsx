import Share from 'lucide-react-native/icons/share';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import ErrorNotice from '../../../../components/ErrorNotice';
import ProgressBar from '../../../../components/ProgressBar';
import SegmentedControl from '../../../../components/SegmentedControl';
import Sheet from '../../../../components/Sheet';
import ThemedText from '../../../../components/ThemedText';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { usePreferencesStore } from '../../../preferences/preferencesStore';
import { useFormatters } from '../../../preferences/useFormatters';
import { getCountValues } from '../../sessionText';
import { FilteredColumnsContext } from '../columnContexts';
import { selectCsvFormat } from '../csv';
import { useCsvExportStore } from '../csvExportStore';
import { getTimeRange } from '../timeline';

function ExportScope() {
    const columns = useContext(FilteredColumnsContext);
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { formatDate } = formatters;
    const { startMs, endMs } = getTimeRange(columns);
    const countText = t('archives.recordCount', getCountValues(columns.length, formatters));

    return (
        <ThemedText tone="textSecondary">{`${countText}\n${formatDate(startMs)} – ${formatDate(endMs)}`}</ThemedText>
    );
}

function FormatPicker() {
    const { t } = useTranslation();
    const csvFormat = usePreferencesStore(selectCsvFormat);
    const setPreference = usePreferencesStore((state) => state.setPreference);

    return (
        <>
            <SegmentedControl
                label={t('archiveSession.export.format')}
                options={['semicolon', 'comma'].map((value) => ({
                    value,
                    label: t(`archiveSession.export.formats.${value}`),
                }))}
                value={csvFormat}
                onChange={(value) => setPreference('csvFormat', value)}
            />
            <ThemedText variant="caption" tone="textSecondary">
                {t(`archiveSession.export.formatHints.${csvFormat}`)}
            </ThemedText>
        </>
    );
}

function ExportProgress({ status }) {
    const { t } = useTranslation();
    const { formatPercent } = useFormatters();
    const fraction = useCsvExportStore((state) => state.progressFraction);
    const label = t(`archiveSession.export.${status}`);
    useAnnouncement(label);

    return (
        <>
            <ThemedText variant="rowTitle">
                {status === 'formatting' ? `${label} · ${formatPercent(Math.floor(fraction * 100))}` : label}
            </ThemedText>
            <ProgressBar fraction={fraction} label={label} />
        </>
    );
}

/**
 * iOS cannot present the share sheet while a modal is being dismissed, so this sheet stays open under the share sheet
 * and closes after it.
 */
export default function ExportSheet({ session, isOpen, onClose }) {
    const columns = useContext(FilteredColumnsContext);
    const { t } = useTranslation();
    const status = useCsvExportStore((state) => state.status);
    const error = useCsvExportStore((state) => state.error);
    const exportCsv = useCsvExportStore((state) => state.exportCsv);
    const cancelExport = useCsvExportStore((state) => state.cancelExport);
    // Leaving the screen, as at sign-out, must not open a share sheet later.
    useEffect(() => cancelExport, [cancelExport]);

    function closeSheet() {
        if (status !== 'sharing') {
            cancelExport();
            onClose();
        }
    }

    async function startExport() {
        if (await exportCsv(session, columns)) {
            onClose();
        }
    }

    return (
        <Sheet
            isOpen={isOpen}
            onClose={closeSheet}
            title={t('archiveSession.export.open')}
            footer={
                <ButtonRow>
                    <Button
                        variant="secondary"
                        label={t('common.cancel')}
                        disabled={status === 'sharing'}
                        onPress={closeSheet}
                    />
                    <Button
                        icon={Share}
                        label={t('archiveSession.export.start')}
                        isBusy={status !== 'idle'}
                        onPress={startExport}
                    />
                </ButtonRow>
            }
        >
            <ExportScope />
            {status === 'idle' ? <FormatPicker /> : <ExportProgress status={status} />}
            {error && <ErrorNotice error={error} />}
        </Sheet>
    );
}
