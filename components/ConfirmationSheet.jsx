import { useTranslation } from 'react-i18next';

import Button from './Button';
import Sheet from './Sheet';

/** A `Sheet` with a confirm button and Cancel. `disabled` and `isBusy` apply to the confirm button. */
export default function ConfirmationSheet({ confirmLabel, onConfirm, isDestructive, disabled, isBusy, ...sheetProps }) {
    const { t } = useTranslation();

    return (
        <Sheet
            {...sheetProps}
            footer={
                <>
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? 'danger' : 'primary'}
                        disabled={disabled}
                        isBusy={isBusy}
                        onPress={onConfirm}
                    />
                    <Button label={t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
                </>
            }
        />
    );
}
