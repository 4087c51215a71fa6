import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { describeJobResult, isJobRunning } from './firmwareJob';
import { useFirmwareStore } from './firmwareStore';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToastStore } from '../../hooks/useStores';
import { playHaptic } from '../../services/platform/haptics';

const HAPTICS_BY_RESULT_TYPE = { success: 'success', info: 'selection', error: 'failure' };

/** Announces each stage of a job and its result. A result that arrives while the panel is hidden becomes a toast. */
export function useFirmwareFeedback({ isPanelVisible }) {
    const { t } = useTranslation();
    const showToast = useToastStore((state) => state.showToast);
    const stage = useFirmwareStore(({ job }) => (isJobRunning(job) ? job.state : null));
    const endedJob = useFirmwareStore(({ job }) => (isJobRunning(job) ? null : job));

    const reportResult = useEffectEvent((job) => {
        const result = describeJobResult(job, t);
        if (isPanelVisible) {
            playHaptic(HAPTICS_BY_RESULT_TYPE[result.type]);
            AccessibilityInfo.announceForAccessibility(`${result.title}. ${result.message}`);
        } else {
            showToast({ ...result, title: t('firmware.resultToastTitle'), message: result.title });
        }
    });

    useAnnouncement(stage && t(`firmware.stages.${stage}.active`));
    useEffect(() => {
        if (endedJob) {
            reportResult(endedJob);
        }
    }, [endedJob]);
}
