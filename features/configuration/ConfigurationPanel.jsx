import { useTranslation } from 'react-i18next';

import { CONFIG_FIELDS, formatConfigValue } from './configFields';
import { useDeviceConfigStore } from './deviceConfigStore';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import ScrollContent from '../../components/ScrollContent';
import NotConnectedState from '../connection/components/NotConnectedState';
import { useFormatters } from '../preferences/useFormatters';

export default function ConfigurationPanel() {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const config = useDeviceConfigStore((state) => state.config);

    return (
        <ScrollContent>
            {config ? (
                <ListGroup>
                    {CONFIG_FIELDS.map((field) => (
                        <ListRow
                            key={field}
                            title={t(`configuration.fields.${field}`)}
                            subtitle={formatConfigValue(field, config[field], { t, formatters })}
                        />
                    ))}
                </ListGroup>
            ) : (
                <NotConnectedState message={t('configuration.notConnected')} />
            )}
        </ScrollContent>
    );
}
