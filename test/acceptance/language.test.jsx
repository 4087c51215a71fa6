import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import AppProviders from '../../AppProviders';
import {
    advanceTimeMs,
    openTab,
    pressButton,
    pressControl,
    renderApp,
    renderConnectedApp,
    restartApp,
} from '../support/appHarness';
import { createTestEnvironment } from '../support/testEnvironment';

test('acceptance check 11: switching to English changes the menu, the dialogs and the archive headers', async () => {
    await renderConnectedApp({ languageCode: 'tr' });
    await openTab('Arşiv');
    await pressButton('İndir');
    await advanceTimeMs(5000);
    await pressButton('Arşivi aç');
    expect(screen.getByText('Zaman')).toBeOnTheScreen();
    await openTab('Ayarlar');

    await pressControl('radio', 'English');

    for (const name of ['Home', 'Live', 'Archives', 'Device', 'Settings']) {
        expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
    }
    await pressButton('Sign out');
    expect(screen.getByRole('heading', { name: 'Sign out?' })).toBeOnTheScreen();
    await pressButton('Cancel');
    await openTab('Archives');
    expect(screen.getByText('Time')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Output V' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Output A' })).toBeOnTheScreen();
});

test('a Turkish phone starts in Turkish, and Sign-in can switch it', async () => {
    await renderApp({ role: null, languageCode: 'tr' });
    await pressButton('Giriş yap');
    expect(screen.getByText('Kullanıcı adınızı girin.')).toBeOnTheScreen();

    await pressControl('radio', 'English');

    expect(screen.getByText('Enter your username.')).toBeOnTheScreen();
});

test('the language, the unit and the appearance survive a restart', async () => {
    const environment = await renderApp({ initialUrl: '/settings' });
    await pressControl('radio', 'Volts (V)');
    await pressButton(/^Appearance/);
    await pressControl('radio', /^Light/);
    await pressControl('radio', 'Türkçe');

    await restartApp(environment);
    await openTab('Ayarlar');

    expect(screen.getByRole('radio', { name: 'Volt (V)' })).toBeChecked();
    expect(screen.getByRole('button', { name: /^Görünüm/ })).toHaveTextContent(/Açık$/);
});

test('a failed launch is reported, explained in Turkish, and recovers on a retry', async () => {
    const environment = await renderApp({ languageCode: 'tr' });
    const recordError = jest.spyOn(environment.crashReporter, 'recordError');
    jest.spyOn(environment.asyncStorage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));

    await restartApp(environment);
    expect(screen.getByRole('heading', { name: 'Kayıtlı verilerin bir kısmı okunamıyor' })).toBeOnTheScreen();
    expect(recordError).toHaveBeenCalledWith(expect.objectContaining({ code: 'storage_unreadable' }));

    await pressButton('Yeniden dene');
    expect(screen.getByRole('tab', { name: 'Ana sayfa' })).toBeSelected();
});

test('a render error is reported, explained in Turkish, and recovers on a retry', async () => {
    jest.useFakeTimers();
    const environment = await createTestEnvironment({ languageCode: 'tr' });
    const recordError = jest.spyOn(environment.crashReporter, 'recordError');
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const renderError = new Error('reading is undefined');
    const getContent = jest.fn(() => {
        throw renderError;
    });
    const FaultyScreen = () => <Text>{getContent()}</Text>;

    render(
        <AppProviders adapters={environment}>
            <FaultyScreen />
        </AppProviders>,
    );
    await advanceTimeMs(100);
    consoleError.mockRestore();
    expect(screen.getByRole('heading', { name: 'Bu ekran çalışmayı durdurdu' })).toBeOnTheScreen();
    expect(recordError).toHaveBeenCalledWith(renderError);

    getContent.mockReturnValue('Recovered');
    await pressButton('Yeniden dene');
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
