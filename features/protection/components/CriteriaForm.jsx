import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import CriteriaLegend from './CriteriaLegend';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ConfirmationSheet from '../../../components/ConfirmationSheet';
import ListGroup from '../../../components/ListGroup';
import Notice from '../../../components/Notice';
import NumericFieldRow from '../../../components/NumericFieldRow';
import ScrollContent from '../../../components/ScrollContent';
import SectionHeader from '../../../components/SectionHeader';
import ThemedText from '../../../components/ThemedText';
import { useToastStore } from '../../../hooks/useStores';
import { useFormatters } from '../../preferences/useFormatters';
import { DEFAULT_CRITERIA } from '../assessment';
import { CRITERION_RULE, evaluateCriteriaForm } from '../criteriaForm';
import { useCriteriaStore } from '../criteriaStore';

const FIELDS = ['maxMv', 'minMv'];

export default function CriteriaForm({ isReadOnly }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatters = useFormatters();
    const { criteria, saveCriteria } = useCriteriaStore();
    const { showToast, showError } = useToastStore();
    const [entries, setEntries] = useState({});
    const [isConfirmingReset, setIsConfirmingReset] = useState(false);
    const [blockedAction, setBlockedAction] = useState(null);
    const { values, errors, editedFields } = evaluateCriteriaForm(criteria, entries);
    const isValid = Object.keys(errors).length === 0;
    const hasEdits = editedFields.length > 0;
    const isDefault = !hasEdits && FIELDS.every((field) => criteria[field] === DEFAULT_CRITERIA[field]);
    const formatDefault = (field) => formatters.formatPotentialWithUnit(DEFAULT_CRITERIA[field]);

    usePreventRemove(hasEdits, ({ data }) => {
        Keyboard.dismiss();
        setBlockedAction(data.action);
    });

    async function submitCriteria(nextCriteria) {
        Keyboard.dismiss();
        setIsConfirmingReset(false);
        try {
            await saveCriteria(nextCriteria);
            setEntries({});
            showToast({ type: 'success', title: t('configuration.criteria.saved') });
        } catch (error) {
            showError(error);
        }
    }

    function requestReset() {
        Keyboard.dismiss();
        setIsConfirmingReset(true);
    }

    return (
        <>
            <ScrollContent>
                {isReadOnly && (
                    <Notice
                        icon={Lock}
                        tone="accent"
                        title={t('configuration.readOnly')}
                        message={t('configuration.criteria.readOnlyReason')}
                    />
                )}
                <SectionHeader title={t('configuration.criteria.limits')} />
                <ListGroup>
                    {FIELDS.map((field) => (
                        <NumericFieldRow
                            key={field}
                            label={t(`configuration.criteria.fields.${field}`)}
                            hint={t('configuration.criteria.defaultValue', { value: formatDefault(field) })}
                            rule={CRITERION_RULE}
                            savedValue={criteria[field]}
                            entry={entries[field]}
                            error={errors[field]}
                            isReadOnly={isReadOnly}
                            formatters={formatters}
                            onChange={(entry) => setEntries({ ...entries, [field]: entry })}
                        />
                    ))}
                </ListGroup>
                {!isReadOnly && (
                    <ButtonRow>
                        <Button
                            label={t('configuration.criteria.reset')}
                            variant="secondary"
                            disabled={isDefault}
                            onPress={requestReset}
                        />
                        <Button
                            label={t('configuration.save')}
                            disabled={!hasEdits || !isValid}
                            onPress={() => submitCriteria(values)}
                        />
                    </ButtonRow>
                )}
                <SectionHeader title={t('configuration.criteria.assessment')} />
                <CriteriaLegend criteria={isValid ? values : criteria} />
                <ThemedText variant="caption" tone="textSecondary">
                    {t('configuration.criteria.explanation')}
                </ThemedText>
            </ScrollContent>
            <ConfirmationSheet
                isOpen={isConfirmingReset}
                onClose={() => setIsConfirmingReset(false)}
                title={t('configuration.criteria.resetTitle')}
                message={t('configuration.criteria.resetMessage', {
                    min: formatDefault('minMv'),
                    max: formatDefault('maxMv'),
                })}
                confirmLabel={t('configuration.criteria.resetConfirm')}
                onConfirm={() => submitCriteria(DEFAULT_CRITERIA)}
            />
            <ConfirmationSheet
                isOpen={blockedAction !== null}
                onClose={() => setBlockedAction(null)}
                title={t('configuration.discard.title')}
                message={t('configuration.criteria.discardMessage')}
                confirmLabel={t('configuration.discard.confirm')}
                isDestructive
                onConfirm={() => navigation.dispatch(blockedAction)}
            />
        </>
    );
}
