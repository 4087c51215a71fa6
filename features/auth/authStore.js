import { hasPermission } from './permissions';
import { createSessionRepository } from './sessionRepository';
import { createStoreHook } from '../../hooks/useStores';
import { isSessionRefusal } from '../../services/api/apiClient';
import { AppError, getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

const SIGNED_OUT = { token: null, user: null, expiresAt: null };
const SESSION_EXPIRED = { code: 'session_expired' };

export const useAuthStore = createStoreHook('auth');

export function usePermission(permission) {
    return useAuthStore((state) => hasPermission(state.user, permission));
}

/** `waitUntilInterruptible` delays a refusal, an expiry or a role change until no device change is in progress. */
export function createAuthStore({ apiClient, secureStore, storage, showError, waitUntilInterruptible }) {
    const repository = createSessionRepository({ secureStore, storage });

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
        /** Does nothing when `token` is no longer the current one. `error` tells the user why the session ended. */
        async function endSession(token, error) {
            await waitUntilInterruptible();
            if (get().token === token) {
                set({ ...SIGNED_OUT, error });
                await repository.deleteSession().catch(showError);
                get().retryRevocations();
            }
        }

        async function saveSession(session) {
            set(session);
            await repository.writeSession(session).catch(showError);
        }

        return {
            ...SIGNED_OUT,
            isSigningIn: false,
            /** Why sign-in failed or the last session ended. */
            error: null,

            async loadStoredData() {
                set((await repository.readSession().catch(showError)) ?? SIGNED_OUT);
                await get().endExpiredSession();
            },

            async signIn({ username, password }) {
                if (get().isSigningIn) {
                    return;
                }
                set({ isSigningIn: true, error: null });
                try {
                    const { token, user, expiresAt } = await apiClient.createSession({ username, password });
                    await saveSession({ token, user, expiresAt });
                    get().retryRevocations();
                } catch (error) {
                    set({ error: getErrorInfo(error) });
                } finally {
                    set({ isSigningIn: false });
                }
            },

            signOut: () => endSession(get().token, null),

            /** Updates the role and the expiry. The cached session stays when the server is unreachable. */
            async refreshSession() {
                const { token } = get();
                if (!token) {
                    return;
                }
                try {
                    const { user, expiresAt } = await apiClient.getSession(token);
                    await waitUntilInterruptible();
                    if (get().token === token) {
                        await saveSession({ token, user, expiresAt });
                    }
                } catch (error) {
                    if (isSessionRefusal(error)) {
                        await endSession(token, getErrorInfo(error));
                    }
                }
            },

            async endExpiredSession() {
                const { token, expiresAt } = get();
                if (token && Date.parse(expiresAt) <= Date.now()) {
                    await endSession(token, SESSION_EXPIRED);
                }
            },

            retryRevocations: () => revokeQueuedTokens().catch(showError),

            /** Rejects with an `ApiError` for the form to show. */
            async changePassword({ currentPassword, newPassword }) {
                const { token } = get();
                try {
                    await apiClient.changePassword(token, { currentPassword, newPassword });
                } catch (error) {
                    if (isSessionRefusal(error)) {
                        endSession(token, getErrorInfo(error));
                    }
                    throw error;
                }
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
