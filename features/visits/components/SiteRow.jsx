import { isSameDay } from 'date-fns/isSameDay';
import { useRouter } from 'expo-router';

import AssessmentRow from './AssessmentRow';
import { getDeviceTitle } from '../../connection/deviceHistoryStore';
import { useFormatters } from '../../preferences/useFormatters';
import { useAssessedVisit } from '../visitsStore';

/** A known device with its last assessment and that assessment's date. It opens the site's page. */
export default function SiteRow({ device, nowMs }) {
    const router = useRouter();
    const { formatRelativeDay, formatTime } = useFormatters();
    const visit = useAssessedVisit(device.serial);
    const timeMs = visit?.assessedReading.receivedAtMs ?? device.lastSeenAt;
    const dayText = formatRelativeDay(timeMs, nowMs);
    const dateText = isSameDay(timeMs, nowMs) ? `${dayText}\u00A0${formatTime(timeMs)}` : dayText;

    return (
        <AssessmentRow
            title={getDeviceTitle(device)}
            subtitle={`${device.serial} · ${dateText}`}
            visit={visit}
            onPress={() => router.navigate({ pathname: '/sites/[serial]', params: { serial: device.serial } })}
        />
    );
}
