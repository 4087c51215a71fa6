import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ListGroup from '../../../components/ListGroup';
import ThemedText from '../../../components/ThemedText';
import { useFormatters } from '../../preferences/useFormatters';
import { formatConfigValue, NUMERIC_FIELDS } from '../configFields';

export default function TemplateValues({ values }) {
    const { t } = useTranslation();
    const formatters = useFormatters();

    return (
        <ListGroup>
            {NUMERIC_FIELDS.map((field) => (
                <View key={field} accessible style={styles.row}>
                    <ThemedText tone="textSecondary" style={styles.label}>
                        {t(`configuration.fields.${field}`)}
                    </ThemedText>
                    <ThemedText variant="rowTitle">
                        {formatConfigValue(field, values[field], { t, formatters })}
                    </ThemedText>
                </View>
            ))}
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 9 },
    label: { flex: 1 },
});
