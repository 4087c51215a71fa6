import { findTemplateNameError } from './templateName';
import { launchTestStores, restartStores } from '../../test/support/storeHarness';

const saveTemplate = (app, name) => app.templates.getState().saveTemplate(name, app.device.getState().config);
const readStoredTemplates = async (app) => (await restartStores(app)).templates.getState().templates;

test('stores every value except the site name, under a trimmed name', async () => {
    const app = await launchTestStores();

    await saveTemplate(app, '  Kış   ayarı ');

    const [template] = await readStoredTemplates(app);
    expect(template.name).toBe('Kış ayarı');
    expect(template.values).toEqual({ ...app.device.getState().config, siteName: undefined });
});

test('deletes one template', async () => {
    const app = await launchTestStores();
    await saveTemplate(app, 'Winter');
    await saveTemplate(app, 'Survey');

    await app.templates.getState().deleteTemplate(app.templates.getState().templates[0].id);

    expect(await readStoredTemplates(app)).toMatchObject([{ name: 'Winter' }]);
});

test('clearing removes the stored templates', async () => {
    const app = await launchTestStores();
    await saveTemplate(app, 'Winter');

    await app.templates.getState().clearLocalData();

    expect(await readStoredTemplates(app)).toEqual([]);
});

test('does not list a template that could not be stored', async () => {
    const app = await launchTestStores();
    app.asyncStorage.failWritesFrom(1);

    await expect(saveTemplate(app, 'Winter')).rejects.toMatchObject({ code: 'storage_write_failed' });
    expect(app.templates.getState().templates).toEqual([]);
});

test.each(['saveTemplate', 'deleteTemplate'])('%s refuses a technician', async (actionName) => {
    const app = await launchTestStores({ role: 'technician' });

    await expect(app.templates.getState()[actionName]('Winter')).rejects.toMatchObject({ code: 'not_permitted' });
});

test('refuses a second template with the same name', async () => {
    const app = await launchTestStores();
    await saveTemplate(app, 'Winter');

    await expect(saveTemplate(app, 'winter')).rejects.toMatchObject({ code: 'invalid_template_name' });
});

test.each([
    [' ', 'empty'],
    ['x'.repeat(41), 'tooLong'],
    ['x'.repeat(40), null],
    ['KIŞ', 'duplicate'],
    ['kış'.normalize('NFD'), 'duplicate'],
    ['izmit ', 'duplicate'],
    ['WINTER', 'duplicate'],
    ['Kış 2', null],
])('the name %j has the error %s', (name, expectedError) => {
    expect(findTemplateNameError(name, [{ name: 'Kış' }, { name: 'İzmit' }, { name: 'Winter' }])).toBe(expectedError);
});
