import { isFuture } from 'date-fns/isFuture';

import { hasPermission } from './permissions';
import { createSessionRepository } from './sessionRepository';
import { createStoreHook } from '../../hooks/useStores';
import { isSessionRefusal } from '../../services/api/apiClient';
import { AppError, getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

const SIGNED_OUT = { token: null, user: null, expiresAt: null, isExpiryFinal: false };
const SESSION_EXPIRED = { code: 'session_expired' };

export const useAuthStore = createStoreHook('auth');

export function usePermission(permission) {
    return useAuthStore((state) => hasPermission(state.user, permission));
}

/** `waitUntilInterruptible` delays a refusal, an expiry or a role change until no device change is in progress. */
export function createAuthStore({ apiClient, secureStore, storage, crashReporter, showError, waitUntilInterruptible }) {
    const repository = createSessionRepository({ secureStore, storage });
    let refreshCount = 0;
    let appliedRefreshNumber = 0;

    async function revokeQueuedTokens() {
        for (const token of await repository.readRevocationQueue()) {
            const isRevoked = await apiClient.revokeSession(token).then(() => true, isSessionRefusal);
            if (!isRevoked) {
                return;
            }
            await repository.removeFromRevocationQueue(token);
        }
    }

    return createSelectorStore((set, get) => {
        /** `error` tells the user why the session ended. */
        async function endSession(error) {
            set({ ...SIGNED_OUT, error });
            await repository.deleteSession().catch(showError);
            get().retryRevocations();
        }

        /** Runs `action` once no device change is in progress, unless the session of `token` has ended by then. */
        async function runWhenInterruptible(token, action) {
            await waitUntilInterruptible();
            if (get().token === token) {
                await action();
            }
        }

        /** Settles like `request`, and ends the session when the API refused `token`. */
        async function endSessionOnRefusal(token, request) {
            try {
                return await request;
            } catch (error) {
                if (isSessionRefusal(error)) {
                    await runWhenInterruptible(token, () => endSession(getErrorInfo(error)));
                }
                throw error;
            }
        }

        const isExpired = () => get().token !== null && !isFuture(get().expiresAt);

        return {
            ...SIGNED_OUT,
            isSigningIn: false,
            /** Why sign-in failed or the last session ended. */
            error: null,

            async loadStoredData() {
                try {
                    set((await repository.readSession()) ?? SIGNED_OUT);
                } catch (error) {
                    crashReporter.recordError(error);
                    set({ error: getErrorInfo(error) });
                }
                await get().endExpiredSession();
            },

            async signIn({ username, password }) {
                if (get().isSigningIn) {
                    return;
                }
                set({ isSigningIn: true, error: null });
                try {
                    const session = await apiClient.createSession({ username: username.trim(), password });
                    set(session);
                    await repository.writeSession(session).catch(showError);
                    get().retryRevocations();
                } catch (error) {
                    set({ error: getErrorInfo(error) });
                } finally {
                    set({ isSigningIn: false });
                }
            },

            signOut: () => runWhenInterruptible(get().token, () => endSession(null)),

            /**
             * Updates the role and the expiry, and resolves with null. When the request fails, resolves with its
             * `ApiError`; only a refusal of the token ends the cached session.
             */
            async refreshSession() {
                const { token } = get();
                if (!token) {
                    return null;
                }
                refreshCount += 1;
                const refreshNumber = refreshCount;
                let status;
                try {
                    status = await endSessionOnRefusal(token, apiClient.getSession(token));
                } catch (error) {
                    return error;
                }
                // Responses can arrive out of order, and an older one must not restore a previous role.
                if (get().token === token && refreshNumber > appliedRefreshNumber) {
                    appliedRefreshNumber = refreshNumber;
                    set({ expiresAt: status.expiresAt, isExpiryFinal: status.isExpiryFinal });
                    await repository.writeSession({ token, ...status }).catch(showError);
                    await runWhenInterruptible(token, () => set({ user: status.user }));
                }
                return null;
            },

            async endExpiredSession() {
                if (isExpired()) {
                    // A refresh can extend the session during the wait.
                    await runWhenInterruptible(get().token, () => isExpired() && endSession(SESSION_EXPIRED));
                }
            },

            // This runs every minute without a user action, so a failure shows no toast.
            retryRevocations: () => revokeQueuedTokens().catch((error) => crashReporter.recordError(error)),

            /** Rejects with an `ApiError` for the form to show. */
            changePassword({ currentPassword, newPassword }) {
                const { token } = get();
                return endSessionOnRefusal(token, apiClient.changePassword(token, { currentPassword, newPassword }));
            },

            assertPermission(permission) {
                const { user } = get();
                if (!hasPermission(user, permission)) {
                    throw new AppError('not_permitted', `role ${user?.role} lacks permission ${permission}`);
                }
            },
        };
    });
}
