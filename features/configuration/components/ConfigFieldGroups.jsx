import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import SiteNameField from './SiteNameField';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import NumericFieldRow from '../../../components/NumericFieldRow';
import SectionHeader from '../../../components/SectionHeader';
import { useFormatters } from '../../preferences/useFormatters';
import { useConfigDraftStore } from '../configDraftStore';
import { formatConfigValue, NUMERIC_FIELD_RULES, NUMERIC_FIELDS } from '../configFields';

const GROUPS = [...new Set(Object.values(NUMERIC_FIELD_RULES).map((rule) => rule.group))];

export default function ConfigFieldGroups({ config, errors, isReadOnly }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { entries, rejectedField, editField } = useConfigDraftStore();
    const fieldErrors = { ...(rejectedField && { [rejectedField]: { code: 'rejected' } }), ...errors };

    function renderNumericRow(field) {
        const rule = NUMERIC_FIELD_RULES[field];
        return (
            <NumericFieldRow
                key={field}
                label={t([`configuration.shortLabels.${field}`, `configuration.fields.${field}`])}
                accessibilityLabel={t(`configuration.fields.${field}`)}
                hint={rule.hint && t(`configuration.hints.${rule.hint}`)}
                rule={rule}
                savedValue={config[field]}
                entry={entries[field]}
                error={fieldErrors[field]}
                isReadOnly={isReadOnly}
                formatters={formatters}
                onChange={(entry) => editField(field, entry)}
            />
        );
    }

    return (
        <>
            {GROUPS.map((group) => (
                <Fragment key={group}>
                    <SectionHeader title={t(`configuration.groups.${group}`)} />
                    <ListGroup>
                        {NUMERIC_FIELDS.filter((field) => NUMERIC_FIELD_RULES[field].group === group).map(
                            renderNumericRow,
                        )}
                    </ListGroup>
                </Fragment>
            ))}
            <SectionHeader title={t('configuration.groups.site')} />
            {isReadOnly ? (
                <ListGroup>
                    <ListRow
                        accessible
                        title={formatConfigValue('siteName', config.siteName, { t, formatters })}
                        subtitle={t('configuration.fields.siteName')}
                    />
                </ListGroup>
            ) : (
                <SiteNameField
                    savedName={config.siteName}
                    text={entries.siteName?.text ?? config.siteName}
                    error={fieldErrors.siteName}
                    onChangeText={(text) => editField('siteName', { text })}
                />
            )}
        </>
    );
}
