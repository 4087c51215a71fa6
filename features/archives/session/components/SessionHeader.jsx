import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import DetailHeader from '../../../../components/DetailHeader';
import IconButton from '../../../../components/IconButton';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { getSiteTitle } from '../../../connection/deviceHistoryStore';
import { useFormatters } from '../../../preferences/useFormatters';
import { getCountValues } from '../../sessionText';

// From this count on, the serial and a filtered count do not fit one line.
const MIN_WRAPPED_COUNT = 10_000;

/** Export is disabled without `onExport`. */
export default function SessionHeader({ session, totalCount, filteredCount = totalCount, onExport }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const isCompact = useIsCompactLayout();
    const countText = t(filteredCount < totalCount ? 'archiveSession.partialCount' : 'archives.recordCount', {
        ...getCountValues(totalCount, formatters),
        partText: formatters.formatCount(filteredCount),
    });

    return (
        <DetailHeader
            title={getSiteTitle(session)}
            // A fixed line count keeps the controls below from moving when the filter lengthens the text.
            subtitle={[session.deviceSerial, countText].join(
                isCompact || totalCount >= MIN_WRAPPED_COUNT ? '\n' : ' · ',
            )}
            action={
                <IconButton
                    icon={Share}
                    label={t('archiveSession.export.open')}
                    disabled={!onExport}
                    onPress={onExport}
                />
            }
        />
    );
}
