import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import ChangeLogLink from './ChangeLogLink';
import ConfigFieldGroups from './ConfigFieldGroups';
import TemplatesSheet from './TemplatesSheet';
import WriteBar, { WRITE_BAR_HEIGHT } from './WriteBar';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import { SPACING } from '../../../constants/layout';
import { useConfigWriteStore } from '../configWriteStore';

// Keeps the focused field and its error text above the bar, which rides on the keyboard.
const KEYBOARD_CLEARANCE = WRITE_BAR_HEIGHT + 44;

/** `draft` is the result of `evaluateDraft`. */
export default function ConfigEditor({ config, draft }) {
    const { t } = useTranslation();
    const isReadingForReview = useConfigWriteStore((state) => state.stage === 'reading');
    const [isTemplatesSheetOpen, setIsTemplatesSheetOpen] = useState(false);

    function openTemplates() {
        Keyboard.dismiss();
        setIsTemplatesSheetOpen(true);
    }

    return (
        <>
            <ScrollContent bottomOffset={KEYBOARD_CLEARANCE} contentStyle={styles.content}>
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
            <WriteBar draft={draft} />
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
