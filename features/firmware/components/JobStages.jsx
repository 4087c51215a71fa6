import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileSearch from 'lucide-react-native/icons/file-search';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Spinner from '../../../components/Spinner';
import { getStageStatus, JOB_STAGES } from '../firmwareJob';

const STAGE_ICONS = { validating: FileSearch, transferring: Upload, verifying: ShieldCheck, rebooting: RotateCw };

const APPEARANCES = {
    pending: { iconTone: 'textSecondary', titleTone: 'textSecondary' },
    active: { iconTone: 'accent' },
    complete: { icon: Check, iconTone: 'success' },
    unacknowledged: { icon: CircleQuestionMark, iconTone: 'warning' },
    failed: { icon: X, iconTone: 'danger' },
};

function StageRow({ job, stage }) {
    const { t } = useTranslation();
    const status = getStageStatus(job, stage);
    const isIncomplete = status === 'failed' || status === 'unacknowledged';
    const title = t(`firmware.stages.${stage}.${isIncomplete ? 'pending' : status}`);
    const statusText = t(`firmware.stageStatuses.${status}`);

    let detail = null;
    if (status === 'active') {
        detail = t(`firmware.stages.${stage}.hint`);
    } else if (status === 'complete' && stage === 'validating') {
        const relation = t(`firmware.relations.${job.relation}`);
        detail = t('firmware.checkSummary', { model: job.model, relation, batteryPct: job.batteryPct });
    }

    return (
        <ListRow
            accessible
            role="group"
            aria-label={[title, statusText, detail].filter(Boolean).join('. ')}
            icon={STAGE_ICONS[stage]}
            title={title}
            subtitle={isIncomplete ? statusText : detail}
            trailing={status === 'active' && <Spinner />}
            {...APPEARANCES[status]}
        />
    );
}

export default function JobStages({ job }) {
    return (
        <ListGroup>
            {JOB_STAGES.map((stage) => (
                <StageRow key={stage} job={job} stage={stage} />
            ))}
        </ListGroup>
    );
}
