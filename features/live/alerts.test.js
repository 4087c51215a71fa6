import { createAlertDetector } from './alerts';
import { ALARM_FLAG } from '../../services/protocol/sample';

const { ON, OFF, AC } = ALARM_FLAG;

function detectAlerts(alarmFlagsSequence) {
    const detectNewAlerts = createAlertDetector();
    return alarmFlagsSequence.flatMap((alarmFlags) => detectNewAlerts({ alarmFlags, acV: 2 }));
}

test('reports each lasting alarm once', () => {
    expect(detectAlerts([0, ON, ON, ON | OFF, ON | OFF, OFF])).toEqual(['onMv', 'offMv']);
});

test('ignores an alarm that returns after 9 readings without it', () => {
    expect(detectAlerts([ON, ...Array(9).fill(0), ON])).toEqual(['onMv']);
});

test('reports an alarm that returns after 10 readings without it', () => {
    expect(detectAlerts([ON, ...Array(10).fill(0), ON])).toEqual(['onMv', 'onMv']);
});

test('puts the shock hazard before the alarms', () => {
    expect(createAlertDetector()({ alarmFlags: AC, acV: 15 })).toEqual(['shockHazard', 'acV']);
});
