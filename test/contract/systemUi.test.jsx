import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useContext, useEffect } from 'react';
import { Appearance, Modal, Platform } from 'react-native';

import AppProviders from '../../AppProviders';
import Button from '../../components/Button';
import FloatingTabs from '../../components/FloatingTabs';
import NumericField from '../../components/NumericField';
import Sheet from '../../components/Sheet';
import TabStack from '../../components/TabStack';
import ToastHost from '../../components/ToastHost';
import { THEMES } from '../../constants/theme';
import { StoresContext } from '../../hooks/useStores';
import { advanceTimeMs, applyExternalChange } from '../support/appHarness';
import { createTestEnvironment } from '../support/testEnvironment';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

/** Renders `content` as the first screen of a stack, and returns the test environment with each store by name. */
async function renderScreen(content, environmentOptions) {
    const environment = await createTestEnvironment(environmentOptions);
    const app = { ...environment };

    function Layout() {
        const stores = useContext(StoresContext);
        useEffect(() => {
            Object.assign(app, stores);
        }, [stores]);
        return (
            <>
                <TabStack />
                <ToastHost />
            </>
        );
    }

    renderRouter(
        { _layout: Layout, index: () => content, next: () => null },
        { wrapper: ({ children }) => <AppProviders adapters={environment}>{children}</AppProviders> },
    );
    await advanceTimeMs(0);
    await advanceTimeMs(100);
    return app;
}

const showToast = ({ toasts }) =>
    applyExternalChange(() => toasts.getState().showToast({ type: 'success', title: 'Saved' }));

const setAppearance = ({ preferences }, appearance) =>
    applyExternalChange(() => preferences.getState().setPreference('appearance', appearance));

describe('appearance', () => {
    test.each([
        ['dark', 'dark'],
        ['light', 'light'],
        ['system', 'unspecified'],
    ])('the preference %s sets the native colour scheme to %s', async (appearance, expectedScheme) => {
        const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

        await setAppearance(await renderScreen(null), appearance);

        expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
    });

    test('the root view takes the background colour of the theme', async () => {
        await setAppearance(await renderScreen(null), 'light');

        expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(THEMES.light.colors.background);
    });
});

describe('sheet', () => {
    test('the Android back button closes it', async () => {
        const onClose = jest.fn();
        await renderScreen(<Sheet isOpen title="Export" onClose={onClose} />);

        fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

        expect(onClose).toHaveBeenCalledTimes(1);
    });

    test('its modal is dismissed when another screen takes the focus', async () => {
        await renderScreen(<Sheet isOpen title="Export" />);

        await applyExternalChange(() => router.push('/next'));
        await advanceTimeMs(300);

        expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
    });
});

describe('toast', () => {
    test('appears once, inside the modal of an open sheet', async () => {
        await showToast(await renderScreen(<Sheet isOpen title="Export" />));

        expect(screen.getAllByText('Saved')).toHaveLength(1);
        expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
    });

    test('times out only in the foreground', async () => {
        const app = await renderScreen(null);
        await applyExternalChange(() => app.appState.setActive(false));
        await showToast(app);

        await advanceTimeMs(60_000);
        await applyExternalChange(() => app.appState.setActive(true));
        expect(screen.getByText('Saved')).toBeOnTheScreen();

        await advanceTimeMs(4000);
        expect(screen.queryByText('Saved')).toBeNull();
    });
});

describe('number field', () => {
    test('the button above the iOS number pad is translated', async () => {
        await renderScreen(<NumericField value="30" />, { languageCode: 'tr' });

        expect(screen.getByDisplayValue('30')).toHaveProp('inputAccessoryViewButtonLabel', 'Bitti');
    });

    test('the cursor colour is in the prop that the platform reads', async () => {
        await renderScreen(<NumericField value="30" />);

        const propName = Platform.select({ ios: 'selectionColor', android: 'cursorColor' });
        expect(screen.getByDisplayValue('30')).toHaveProp(propName, THEMES.dark.colors.accent);
    });
});

test('an idle button has the explicit label and state that Android needs to clear an earlier state', async () => {
    await renderScreen(<Button label="Save" />);

    expect(screen.getByRole('button').props).toMatchObject({
        accessibilityLabel: 'Save',
        accessibilityState: { disabled: false, busy: false },
    });
});

test('the tab bar has the role that the screen reader of the platform supports', async () => {
    await renderScreen(<FloatingTabs tabs={[]} />);

    const expectedProps = Platform.select({ ios: { accessibilityRole: 'tabbar' }, android: { role: 'tablist' } });
    expect(screen.UNSAFE_queryByProps(expectedProps)).not.toBeNull();
});

test('a stack turns off the full-screen back swipe of iOS, which would take over a drag on a chart', async () => {
    await renderScreen(null);

    expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
});
