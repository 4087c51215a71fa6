import { isPrintableAscii } from '../../services/protocol/bytes';

const RANGES = {
    measureIntervalS: [1, 3600],
    archiveIntervalMin: [1, 1440],
    onMinMv: [-3000, 0],
    onMaxMv: [-3000, 0],
    offMinMv: [-3000, 0],
    offMaxMv: [-3000, 0],
    acMaxV: [0, 100],
    interruptOnS: [0, 60],
    interruptOffS: [0, 60],
};

const LIMIT_PAIRS = [
    ['onMinMv', 'onMaxMv'],
    ['offMinMv', 'offMaxMv'],
];

function isFieldValid(config, field) {
    if (field === 'siteName') {
        return isPrintableAscii(config.siteName);
    }
    const [minimum, maximum] = RANGES[field];
    return config[field] >= minimum && config[field] <= maximum;
}

/** Returns the field for which the device refuses to merge `writtenFields` into `config`, or undefined. */
export function findRejectedField(config, writtenFields) {
    const merged = { ...config, ...writtenFields };
    const reversedFields = LIMIT_PAIRS.filter(([minField, maxField]) => merged[minField] >= merged[maxField]).flat();
    return (
        Object.keys(merged).find((field) => !isFieldValid(merged, field)) ??
        reversedFields.find((field) => field in writtenFields) ??
        reversedFields[0]
    );
}
