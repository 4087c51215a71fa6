// For `jest.mock('expo-keep-awake', …)`.

export const activeKeepAwakeTags = new Set();

export const activateKeepAwakeAsync = jest.fn(async (tag) => {
    activeKeepAwakeTags.add(tag);
});

export const deactivateKeepAwake = jest.fn(async (tag) => {
    activeKeepAwakeTags.delete(tag);
});
