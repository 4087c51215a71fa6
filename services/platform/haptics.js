import * as Haptics from 'expo-haptics';

const FEEDBACK_PLAYERS = {
    selection: () => Haptics.selectionAsync(),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
    failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/**
 * Never rejects: a tablet may have no vibration motor.
 *
 * @param {keyof typeof FEEDBACK_PLAYERS} feedbackType
 */
export async function playHaptic(feedbackType) {
    await Promise.allSettled([FEEDBACK_PLAYERS[feedbackType]()]);
}
