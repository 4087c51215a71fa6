import { useTranslation } from 'react-i18next';

import CriteriaForm from './components/CriteriaForm';
import DetailHeader from '../../components/DetailHeader';
import { usePermission } from '../auth/authStore';
import TabScreen from '../connection/components/TabScreen';

export default function CriteriaScreen() {
    const { t } = useTranslation();
    const canEdit = usePermission('editCriteria');

    return (
        <TabScreen header={<DetailHeader title={t('configuration.criteria.title')} />}>
            {/* The key drops the typed values when the role changes. */}
            <CriteriaForm key={String(canEdit)} isReadOnly={!canEdit} />
        </TabScreen>
    );
}
