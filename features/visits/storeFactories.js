import { createReportStore } from './report/reportStore';
import { createSitesStore } from './sitesStore';
import { createVisitsStore } from './visitsStore';

export const VISIT_STORE_FACTORIES = { visits: createVisitsStore, sites: createSitesStore, report: createReportStore };
