import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import DeleteSessionSheet from '../../components/DeleteSessionSheet';

export default function DeleteSessionButton({ session }) {
    const { t } = useTranslation();
    const router = useRouter();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <Button
                variant="danger"
                icon={Trash}
                label={t('archives.delete.action')}
                onPress={() => setIsSheetOpen(true)}
            />
            <DeleteSessionSheet
                session={session}
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                onDeleted={() => router.dismissTo('/archives')}
            />
        </>
    );
}
