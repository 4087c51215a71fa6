import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import ListGroup from '../../../../components/ListGroup';
import SectionHeader from '../../../../components/SectionHeader';
import ThemedText from '../../../../components/ThemedText';
import { useFormatters } from '../../../preferences/useFormatters';

const INITIAL_EVENT_COUNT = 5;
const PAGE_EVENT_COUNT = 25;

/** Lists `events`, which are in archive order, from the newest. There can be thousands, so they come in pages. */
export default function EventList({ title, emptyText, events, renderEvent }) {
    const { t } = useTranslation();
    const { formatCount } = useFormatters();
    const [eventLimit, setEventLimit] = useState(INITIAL_EVENT_COUNT);

    if (events.length === 0) {
        return (
            <>
                <SectionHeader title={title} />
                <Card>
                    <ThemedText tone="textSecondary">{emptyText}</ThemedText>
                </Card>
            </>
        );
    }
    return (
        <>
            <SectionHeader title={`${title} · ${formatCount(events.length)}`} />
            <ListGroup>
                {events.slice(-eventLimit).reverse().map(renderEvent)}
                {events.length > eventLimit && (
                    <Button
                        variant="plain"
                        size="medium"
                        label={t('archiveSession.summary.showMore')}
                        onPress={() => setEventLimit(eventLimit + PAGE_EVENT_COUNT)}
                    />
                )}
            </ListGroup>
        </>
    );
}
