import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useReportStore } from '../report/reportStore';

/** Shares the report of the visit `visitId` or, without one, of the signed-in user's `day`. */
export default function ReportButton({ day, visitId, label, ...buttonProps }) {
    const { t } = useTranslation();
    const { activeReportId, shareDayReport, shareVisitReport } = useReportStore();
    const isBusy = activeReportId === (visitId ?? day);
    useAnnouncement(isBusy && t('report.preparing'));

    return (
        <Button
            icon={FileText}
            label={isBusy ? t('report.preparing') : label}
            isBusy={isBusy}
            disabled={activeReportId !== null && !isBusy}
            onPress={() => (visitId ? shareVisitReport(visitId) : shareDayReport(day))}
            {...buttonProps}
        />
    );
}
