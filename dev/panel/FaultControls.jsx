import { useState } from 'react';
import { useStore } from 'zustand';

import { Chip, ChoiceGroup, ControlGroup } from './controls';
import { COMMAND, STATUS } from '../../services/protocol/commands';

const REPETITION_COUNTS = { Once: 1, 'Three times': 3, 'Until cleared': Infinity };

const COMMANDS = {
    Any: undefined,
    Handshake: COMMAND.HANDSHAKE,
    'Live reading': COMMAND.LIVE_READING,
    'Archive page': COMMAND.ARCHIVE_PAGE,
    'Config read': COMMAND.CONFIG_READ,
    'Config write': COMMAND.CONFIG_WRITE,
    'Clock set': COMMAND.CLOCK_SET,
    'Firmware chunk': COMMAND.FIRMWARE_CHUNK,
};

const STATUSES = {
    '0x01 Bad CRC': STATUS.BAD_CRC,
    '0x02 Rejected': STATUS.REJECTED,
    '0x03 Busy': STATUS.BUSY,
    '0x04 Out of range': STATUS.OUT_OF_RANGE,
};

export default function FaultControls({ device }) {
    const pendingFaultCount = useStore(device, (state) => state.scheduledFaults.length);
    const [count, setCount] = useState(1);
    const [command, setCommand] = useState(COMMANDS.Any);

    return (
        <>
            <ControlGroup title={`Pending faults: ${pendingFaultCount}`}>
                <Chip label="Clear all faults and delays" onPress={device.clearFaults} />
            </ControlGroup>
            <ChoiceGroup title="Apply a new fault" options={REPETITION_COUNTS} value={count} onChange={setCount} />
            <ChoiceGroup title="To the command" options={COMMANDS} value={command} onChange={setCommand} />
            <ControlGroup title="Add a response fault">
                {Object.entries(STATUSES).map(([label, status]) => (
                    <Chip key={label} label={label} onPress={() => device.forceStatus(status, { command, count })} />
                ))}
                <Chip label="Corrupt response" onPress={() => device.corruptNextResponse({ command, count })} />
                <Chip label="No response" onPress={() => device.dropNextResponse({ command, count })} />
            </ControlGroup>
            <ControlGroup title="Add a connection fault">
                <Chip label="Connect fails" onPress={() => device.failNextConnect({ count })} />
                <Chip label="Pairing refused" onPress={() => device.failNextPairing({ count })} />
                <Chip label="Bond lost" onPress={() => device.failNextPairing({ code: 'bond_lost', count })} />
            </ControlGroup>
        </>
    );
}
