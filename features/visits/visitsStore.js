import { indexAssessedVisits } from './sites';
import { createVisit, getLocalDay } from './visit';
import { createVisitRecorder } from './visitRecorder';
import { createVisitRepository } from './visitRepository';
import { createStoreHook } from '../../hooks/useStores';
import { getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

export const useVisitsStore = createStoreHook('visits');

/** Returns the device's newest visit that has a reading, by any user. */
export function useAssessedVisit(deviceSerial) {
    return useVisitsStore((state) => indexAssessedVisits(state.visits).get(deviceSerial));
}

const sortNewestFirst = (visits) => visits.sort((first, second) => second.startedAt - first.startedAt);

/** Records a visit for each device, user and local day, from the events of the other stores. */
export function createVisitsStore(dependencies) {
    const { storage, criteria, createUuid, showError } = dependencies;
    const repository = createVisitRepository(storage);
    const recorder = createVisitRecorder(dependencies, updateVisit);

    const store = createSelectorStore((set, get) => ({
        /** @type {import('./visit').Visit[]} Newest first. While polling runs, `lastReading` lags by up to 30 s. */
        visits: [],
        /** Set while `visits` holds changes that could not be stored. Each later change retries them. */
        saveError: null,

        async loadStoredData() {
            set({ visits: sortNewestFirst(await repository.readVisits(showError)) });
        },

        /** Brings `visits` up to the latest reading at once, and stores all that is unsaved. Never rejects. */
        flushVisits() {
            recorder.publishPendingReadings();
            return saveVisits();
        },

        setNote(visitId, note) {
            const visit = get().visits.find(({ id }) => id === visitId);
            replaceVisit({ ...visit, note });
        },

        /** During a connection, the next reading starts a new visit. */
        clearLocalData: () =>
            repository.deleteAllVisits(() => {
                recorder.discardPendingReadings();
                set({ visits: [], saveError: null });
            }),
    }));

    async function saveVisits() {
        try {
            await repository.writeStagedBatches();
            store.setState({ saveError: null });
        } catch (error) {
            if (!store.getState().saveError) {
                showError(error);
                store.setState({ saveError: getErrorInfo(error) });
            }
        }
    }

    function publishVisits(visits, changedBatchId) {
        const batch = visits.filter(({ batchId }) => batchId === changedBatchId);
        repository.stageBatch(changedBatchId, batch);
        store.setState({ visits });
        saveVisits();
    }

    function replaceVisit(visit) {
        const visits = store.getState().visits.slice();
        visits[visits.findIndex(({ id }) => id === visit.id)] = visit;
        publishVisits(visits, visit.batchId);
    }

    function updateVisit({ device, user, timeMs }, getFields) {
        const { visits } = store.getState();
        const day = getLocalDay(timeMs);
        const dayVisits = visits.filter((visit) => visit.day === day);
        const visit = dayVisits.find(
            ({ deviceSerial, userId }) => deviceSerial === device.serial && userId === user.id,
        );
        if (visit) {
            const startedAt = Math.min(visit.startedAt, timeMs);
            replaceVisit({ ...visit, ...getFields(visit), startedAt, endedAt: Math.max(visit.endedAt, timeMs) });
            return;
        }
        const ids = { id: createUuid(), batchId: dayVisits[0]?.batchId ?? createUuid() };
        const newVisit = createVisit({ ...ids, device, user, timeMs, criteria: criteria.getState().criteria });
        publishVisits(sortNewestFirst([{ ...newVisit, ...getFields(newVisit) }, ...visits]), newVisit.batchId);
    }

    return store;
}
