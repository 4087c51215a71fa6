import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ValueTile from '../../../../components/ValueTile';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { useFormatters } from '../../../preferences/useFormatters';
import { getProtectionStatus } from '../../../protection/assessment';
import { useCriteria } from '../../../protection/criteriaStore';
import { STATUS_APPEARANCE } from '../../../protection/statusAppearance';
import { formatQuantity, isPotential } from '../quantities';
import { isOutsideCriteria } from '../summary';

function StatisticTiles({ quantityKey, statistics }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const criteria = useCriteria();
    const isCompact = useIsCompactLayout();

    function getLabel(name) {
        if (!isPotential(quantityKey)) {
            return t(`archiveSession.statistics.${name}`);
        }
        const label = t(`archiveSession.seriesStatistics.${name}`, {
            series: t(`archiveSession.columns.${quantityKey}`),
        });
        // A compact tile fits only some of these labels on one line, so all of them break after the series.
        return isCompact ? label.replace(' ', '\n') : label;
    }

    function getTone(value) {
        const status = getProtectionStatus(value, criteria);
        return quantityKey === 'offMv' && isOutsideCriteria(status) ? STATUS_APPEARANCE[status].tone : undefined;
    }

    return (
        <View style={styles.tiles}>
            {Object.entries(statistics).map(([name, value]) => (
                <ValueTile
                    key={name}
                    label={getLabel(name)}
                    value={formatQuantity(quantityKey, value, formatters)}
                    tone={getTone(value)}
                />
            ))}
        </View>
    );
}

// Moving the cursor does not change the statistics.
export default memo(StatisticTiles);

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: 8 },
});
