import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import TemplateList from './TemplateList';
import TemplateValues from './TemplateValues';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useToastStore } from '../../../hooks/useStores';
import { playHaptic } from '../../../services/platform/haptics';
import { getErrorInfo } from '../../../utils/errors';
import { useConfigDraftStore } from '../configDraftStore';
import { NUMERIC_FIELDS } from '../configFields';
import { findTemplateNameError, MAX_TEMPLATE_NAME_LENGTH } from '../templateName';
import { useTemplatesStore } from '../templatesStore';

const LIST_STEP = { type: 'list' };

/** Lists, saves, applies and deletes templates, as the steps of one sheet. `draft` is the result of `evaluateDraft`. */
export default function TemplatesSheet({ isOpen, onClose, draft }) {
    const { t } = useTranslation();
    const { templates, saveTemplate, deleteTemplate } = useTemplatesStore();
    const applyTemplate = useConfigDraftStore((state) => state.applyTemplate);
    const showToast = useToastStore((state) => state.showToast);
    const [step, setStep] = useState(LIST_STEP);
    const [name, setName] = useState('');
    const [wasOpen, setWasOpen] = useState(isOpen);
    if (isOpen !== wasOpen) {
        setWasOpen(isOpen);
        if (isOpen) {
            setStep(LIST_STEP);
        }
    }
    const { template } = step;
    const hasInvalidValues = NUMERIC_FIELDS.some((field) => field in draft.errors);
    const nameErrorText =
        step.nameError &&
        t(`configuration.templates.nameErrors.${step.nameError}`, { maxLength: MAX_TEMPLATE_NAME_LENGTH });
    useAnnouncement(nameErrorText);

    async function runStorageAction(runAction) {
        setStep({ ...step, isBusy: true, error: null });
        try {
            await runAction();
            playHaptic('success');
            setName('');
            setStep(LIST_STEP);
        } catch (error) {
            setStep({ ...step, error: getErrorInfo(error) });
        }
    }

    function editName(text) {
        setName(text);
        setStep({ ...step, nameError: null });
    }

    function submitName() {
        const nameError = findTemplateNameError(name, templates);
        if (nameError) {
            setStep({ type: 'save', nameError });
        } else if (!step.isBusy && !hasInvalidValues) {
            runStorageAction(() => saveTemplate(name, draft.values));
        }
    }

    function fillDraft() {
        applyTemplate(template);
        onClose();
        showToast({
            type: 'info',
            title: t('configuration.templates.appliedTitle'),
            message: t('configuration.templates.appliedMessage'),
        });
    }

    const renderBackButton = (label) => <Button label={label} variant="secondary" onPress={() => setStep(LIST_STEP)} />;

    const stepRenderers = {
        list: () => ({
            title: t('configuration.templates.title'),
            message: t('configuration.templates.listMessage'),
            warning: hasInvalidValues && t('configuration.templates.invalidValues'),
            content: (
                <TemplateList
                    templates={templates}
                    onSelect={(selection) => setStep({ type: 'apply', template: selection })}
                />
            ),
            footer: (
                <Button
                    label={t('configuration.templates.saveCurrent')}
                    icon={Plus}
                    disabled={hasInvalidValues}
                    onPress={() => setStep({ type: 'save' })}
                />
            ),
        }),
        save: () => ({
            title: t('configuration.templates.saveTitle'),
            message: t('configuration.templates.saveMessage'),
            content: (
                <TextField
                    label={t('configuration.templates.name')}
                    value={name}
                    onChangeText={editName}
                    errorText={nameErrorText}
                    autoFocus
                    returnKeyType="done"
                    onSubmitEditing={submitName}
                />
            ),
            footer: (
                <ButtonRow>
                    {renderBackButton(t('common.cancel'))}
                    <Button
                        label={t('configuration.save')}
                        disabled={hasInvalidValues}
                        isBusy={step.isBusy}
                        onPress={submitName}
                    />
                </ButtonRow>
            ),
        }),
        apply: () => ({
            title: template.name,
            warning:
                NUMERIC_FIELDS.some(
                    (field) => draft.editedFields.includes(field) && draft.values[field] !== template.values[field],
                ) && t('configuration.templates.replacesEdits'),
            content: <TemplateValues values={template.values} />,
            footer: (
                <>
                    <Button label={t('configuration.templates.apply')} onPress={fillDraft} />
                    <ButtonRow>
                        {renderBackButton(t('common.back'))}
                        <Button
                            label={t('configuration.templates.delete')}
                            variant="danger"
                            onPress={() => setStep({ type: 'delete', template })}
                        />
                    </ButtonRow>
                </>
            ),
        }),
        delete: () => ({
            title: t('configuration.templates.deleteTitle'),
            message: t('configuration.templates.deleteMessage', { name: template.name }),
            footer: (
                <>
                    <Button
                        label={t('configuration.templates.delete')}
                        variant="danger"
                        isBusy={step.isBusy}
                        onPress={() => runStorageAction(() => deleteTemplate(template.id))}
                    />
                    {renderBackButton(t('common.cancel'))}
                </>
            ),
        }),
    };
    const { warning, content, ...sheetProps } = stepRenderers[step.type]();

    return (
        <Sheet isOpen={isOpen} onClose={onClose} {...sheetProps}>
            {step.error && <ErrorNotice error={step.error} />}
            {warning && <Notice icon={TriangleAlert} tone="warning" title={warning} />}
            {content}
        </Sheet>
    );
}
