import { createStoreHook } from '../../hooks/useStores';
import { getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

const INITIAL_STATE = { config: null, readAt: null, error: null };

export const useDeviceConfigStore = createStoreHook('deviceConfig');

/** Holds the configuration that was last read from the current device. It is read on each connection. */
export function createDeviceConfigStore({ connection }) {
    const isCurrentClient = (client) => connection.getState().client === client;

    const store = createSelectorStore((set, get) => ({
        ...INITIAL_STATE,

        /** Reads, publishes and returns the configuration. Rejects on failure. */
        async readConfig(client, options) {
            const config = await client.readConfig(options);
            if (isCurrentClient(client)) {
                set({ config, readAt: Date.now(), error: null });
                connection.getState().setDeviceName(config.siteName);
            }
            return config;
        },

        /** Like `readConfig`, but a failure becomes `error`. */
        async refreshConfig() {
            const { client } = connection.getState();
            if (!client) {
                return;
            }
            set({ error: null });
            try {
                await get().readConfig(client);
            } catch (error) {
                if (isCurrentClient(client)) {
                    set({ error: getErrorInfo(error) });
                }
            }
        },
    }));

    connection.subscribe(
        (state) => state.device?.serial,
        () => store.setState(INITIAL_STATE),
    );
    connection.subscribe((state) => state.client, store.getState().refreshConfig);
    return store;
}
