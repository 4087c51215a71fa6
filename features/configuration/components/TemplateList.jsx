import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { useFormatters } from '../../preferences/useFormatters';

export default function TemplateList({ templates, onSelect }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();

    if (templates.length === 0) {
        return (
            <EmptyState
                icon={Layers}
                title={t('configuration.templates.emptyTitle')}
                message={t('configuration.templates.emptyMessage')}
            />
        );
    }
    return (
        <ListGroup>
            {templates.map((template) => (
                <ListRow
                    key={template.id}
                    icon={Layers}
                    title={template.name}
                    subtitle={formatDate(template.createdAt)}
                    onPress={() => onSelect(template)}
                />
            ))}
        </ListGroup>
    );
}
