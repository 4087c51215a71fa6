import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ErrorNotice from '../../../components/ErrorNotice';
import TextField from '../../../components/TextField';
import ThemedText from '../../../components/ThemedText';
import { useAuthStore } from '../../auth/authStore';
import { useFormatters } from '../../preferences/useFormatters';
import { MAX_NOTE_LENGTH } from '../visit';
import { useVisitsStore } from '../visitsStore';

/** Stores each keystroke, so that leaving the screen or the app loses nothing. Another user's note is read-only. */
export default function VisitNote({ visit }) {
    const { t } = useTranslation();
    const { formatCount } = useFormatters();
    const isOwnVisit = useAuthStore((state) => state.user?.id === visit.userId);
    const { saveError, setNote, flushVisits } = useVisitsStore();
    const lengths = { length: formatCount(visit.note.length), maxLength: formatCount(MAX_NOTE_LENGTH) };

    if (!isOwnVisit) {
        return (
            visit.note !== '' && (
                <Card accessible>
                    <ThemedText variant="caption" tone="textSecondary">
                        {t('visits.note.label')}
                    </ThemedText>
                    <ThemedText>{visit.note}</ThemedText>
                </Card>
            )
        );
    }
    return (
        <>
            <TextField
                multiline
                label={t('visits.note.label')}
                value={visit.note}
                maxLength={MAX_NOTE_LENGTH}
                hint={saveError ? t('visits.note.unsavedHint', lengths) : t('visits.note.hint', lengths)}
                errorText={visit.note.length >= MAX_NOTE_LENGTH && t('visits.note.limitReached', lengths)}
                onChangeText={(note) => setNote(visit.id, note)}
            />
            {saveError && (
                <ErrorNotice error={saveError}>
                    <Button size="medium" label={t('common.tryAgain')} onPress={flushVisits} />
                </ErrorNotice>
            )}
        </>
    );
}
