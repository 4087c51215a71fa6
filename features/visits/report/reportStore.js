import { createReportFormatters } from './reportFormatters';
import { loadReportSites } from './reportSites';
import { renderReport } from './renderReport';
import { createStoreHook } from '../../../hooks/useStores';
import { createSelectorStore } from '../../../utils/store';
import { groupUserVisitsByDay } from '../visit';

export const useReportStore = createStoreHook('report');

const createFileName = (parts) => `${['Katovolt', ...parts].join('_').replace(/[^\w-]/g, '_')}.pdf`;

/** Makes one PDF report at a time and opens the share sheet. No action rejects: a failure is shown as a toast. */
export function createReportStore({ auth, visits, archives, preferences, printer, i18n, crashReporter, showError }) {
    return createSelectorStore((set, get) => {
        function getCurrentVisits() {
            visits.getState().flushVisits();
            return visits.getState().visits;
        }

        async function shareReport({ reportId, scope, reportVisits, fileName }) {
            if (get().activeReportId) {
                return;
            }
            set({ activeReportId: reportId });
            try {
                const sites = await loadReportSites(reportVisits, archives.getState().loadRecords);
                const { language, potentialUnit } = preferences.getState();
                const t = i18n.getFixedT(language);
                const { utcOffsetMinutes } = reportVisits[0];
                const formatters = createReportFormatters({ language, potentialUnit, t, utcOffsetMinutes });
                const html = await renderReport({ scope, sites, createdAt: Date.now() }, { t, formatters });
                await printer.sharePdf({ html, fileName });
            } catch (error) {
                crashReporter.recordError(error);
                showError(error);
            } finally {
                set({ activeReportId: null });
            }
        }

        return {
            /** The day or the visit id of the report in progress. */
            activeReportId: null,

            /** Reports the signed-in user's visits of `day`. There must be at least one. */
            shareDayReport(day) {
                const reportVisits = groupUserVisitsByDay(getCurrentVisits(), auth.getState().user.id).get(day);
                return shareReport({ reportId: day, scope: 'day', reportVisits, fileName: createFileName([day]) });
            },

            shareVisitReport(visitId) {
                const visit = getCurrentVisits().find(({ id }) => id === visitId);
                const fileName = createFileName([visit.day, visit.deviceSerial]);
                return shareReport({ reportId: visitId, scope: 'visit', reportVisits: [visit], fileName });
            },
        };
    });
}
