import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import ChangeLogLink from './ChangeLogLink';
import ConfigFieldGroups from './ConfigFieldGroups';
import TemplatesSheet from './TemplatesSheet';
import WriteBar, { WRITE_BAR_HEIGHT } from './WriteBar';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import { SPACING } from '../../../constants/layout';
import { useConfigWriteStore } from '../configWriteStore';

// Keeps the focused field's error text visible as well.
const FIELD_CLEARANCE = 48;

// A shorter window has no room for both the focused field and the bar between the header and the keyboard.
const MIN_STICKY_BAR_WINDOW_HEIGHT = 700;

/** `draft` is the result of `evaluateDraft`. */
export default function ConfigEditor({ config, draft }) {
    const { t } = useTranslation();
    const isBarSticky = useWindowDimensions().height >= MIN_STICKY_BAR_WINDOW_HEIGHT;
    const isReadingForReview = useConfigWriteStore((state) => state.stage === 'reading');
    const [isTemplatesSheetOpen, setIsTemplatesSheetOpen] = useState(false);

    function openTemplates() {
        Keyboard.dismiss();
        setIsTemplatesSheetOpen(true);
    }

    return (
        <>
            <ScrollContent
                bottomOffset={FIELD_CLEARANCE + (isBarSticky ? WRITE_BAR_HEIGHT : 0)}
                contentStyle={styles.content}
            >
                <ConfigFieldGroups config={config} errors={draft.errors} />
                <ListGroup>
                    <ListRow
                        icon={Layers}
                        title={t('configuration.templates.title')}
                        subtitle={t('configuration.templates.summary')}
                        disabled={isReadingForReview}
                        onPress={openTemplates}
                    />
                    <ChangeLogLink />
                </ListGroup>
            </ScrollContent>
            <WriteBar draft={draft} isSticky={isBarSticky} />
            <TemplatesSheet
                isOpen={isTemplatesSheetOpen}
                onClose={() => setIsTemplatesSheetOpen(false)}
                draft={draft}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: SPACING.cardPadding },
});
