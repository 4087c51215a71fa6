import { useStore } from 'zustand';

import { Chip, ControlGroup } from './controls';
import ThemedText from '../../components/ThemedText';

const APPEND_COUNTS = [1, 100, 10_000];

export default function ArchiveControls({ device }) {
    const { recordCount, firstIndex } = useStore(device, (state) => state.archive);

    return (
        <>
            <ThemedText>{`Records: ${recordCount.toLocaleString('en')} · First index: ${firstIndex}`}</ThemedText>
            <ControlGroup title="Add records">
                {APPEND_COUNTS.map((count) => (
                    <Chip
                        key={count}
                        label={`Append ${count.toLocaleString('en')}`}
                        onPress={() => device.appendRecords(count)}
                    />
                ))}
            </ControlGroup>
            <ControlGroup title="Remove records">
                <Chip label="Overwrite the oldest 100" onPress={() => device.overwriteOldestRecords(100)} />
                <Chip label="Erase the archive" onPress={device.eraseArchive} />
            </ControlGroup>
        </>
    );
}
