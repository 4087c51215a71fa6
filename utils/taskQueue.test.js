import { waitMs } from './abort';
import { createTaskQueue } from './taskQueue';

test('starts a task only after the previous one has ended', async () => {
    const enqueueTask = createTaskQueue();
    const endedTasks = [];

    enqueueTask(() => waitMs(1).then(() => endedTasks.push('slow')));
    await enqueueTask(() => endedTasks.push('fast'));

    expect(endedTasks).toEqual(['slow', 'fast']);
});

test('runs a task after a failed one', async () => {
    const enqueueTask = createTaskQueue();

    enqueueTask(() => Promise.reject(new Error('write failed')));

    expect(await enqueueTask(() => 'written')).toBe('written');
});
