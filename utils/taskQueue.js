/** Returns `enqueueTask(task)`, which runs tasks one at a time in call order and settles like `task`. */
export function createTaskQueue() {
    let lastSettlement = Promise.resolve();

    return function enqueueTask(task) {
        const result = lastSettlement.then(() => task());
        lastSettlement = Promise.allSettled([result]);
        return result;
    };
}
