import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ChangeRow from './ChangeRow';
import WriteReview from './WriteReview';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import ListGroup from '../../../components/ListGroup';
import Sheet from '../../../components/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHaptic } from '../../../hooks/useHaptic';
import { useConnectionStore } from '../../connection/connectionStore';
import { useConfigWriteStore } from '../configWriteStore';
import { describeOutcome } from '../describeOutcome';

function WriteOutcome({ changes, description: { title, isSuccess, error } }) {
    const feedbackType = isSuccess ? 'success' : 'failure';
    // `ErrorNotice` plays its own haptic.
    useHaptic(error ? null : feedbackType);
    useAnnouncement(title);

    return (
        <>
            {error && <ErrorNotice error={error} />}
            {changes.length > 0 && (
                <ListGroup>
                    {changes.map((change) => (
                        <ChangeRow key={change.id} change={change} showAuthor={false} />
                    ))}
                </ListGroup>
            )}
        </>
    );
}

/** The confirmation of a write, and then its result. It cannot be closed in between. */
export default function WriteSheet() {
    const { t } = useTranslation();
    const device = useConnectionStore((state) => state.device);
    const { stage, review, outcome, confirmWrite, cancelReview, dismissOutcome } = useConfigWriteStore();
    useFocusEffect(useCallback(() => cancelReview, [cancelReview]));

    if (outcome) {
        const description = describeOutcome(outcome, t);
        return (
            <Sheet
                isOpen={stage === 'finished'}
                onClose={dismissOutcome}
                title={description.title}
                message={description.message}
                footer={
                    <Button
                        label={t('configuration.outcome.close')}
                        variant={description.isSuccess ? 'primary' : 'secondary'}
                        onPress={dismissOutcome}
                    />
                }
            >
                <WriteOutcome changes={outcome.changes} description={description} />
            </Sheet>
        );
    }
    if (!review || !device) {
        return null;
    }
    const isWriting = stage === 'writing';
    return (
        <Sheet
            isOpen={stage === 'confirming' || isWriting}
            onClose={cancelReview}
            title={t('configuration.write.title', { count: review.changes.length })}
            message={t('configuration.write.message', {
                count: review.changes.length,
                device: device.name ? `${device.name} (${device.serial})` : device.serial,
            })}
            footer={
                <>
                    <Button
                        label={isWriting ? t('configuration.write.inProgress') : t('configuration.write.confirm')}
                        isBusy={isWriting}
                        onPress={confirmWrite}
                    />
                    <Button
                        label={t('common.cancel')}
                        variant="secondary"
                        disabled={isWriting}
                        onPress={cancelReview}
                    />
                </>
            }
        >
            <WriteReview review={review} />
        </Sheet>
    );
}
