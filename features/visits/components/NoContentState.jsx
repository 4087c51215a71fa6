import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ScrollContent from '../../../components/ScrollContent';

/** The body of a screen whose sites or visits are not on this phone. It leads back to Home. */
export default function NoContentState({ title, message }) {
    const { t } = useTranslation();
    const router = useRouter();

    return (
        <ScrollContent>
            <EmptyState icon={MapPin} title={title} message={message}>
                <Button label={t('connection.findDevice')} onPress={() => router.dismissTo('/')} />
            </EmptyState>
        </ScrollContent>
    );
}
