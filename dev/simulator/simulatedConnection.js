import { TransportError } from '../../services/ble/transport';
import { createDeviceSession } from './deviceSession';
import { takeFault } from './faults';
import { createLinkModel } from './linkModel';
import { ATT_HEADER_LENGTH } from './linkProfiles';

/**
 * Opens a connection to `device` over a modelled link.
 *
 * @returns {import('../../services/ble/transport').TransportConnection}
 */
export function openConnection({ device, parameters, onData, onDisconnect }) {
    const maxFragmentLength = parameters.mtu - ATT_HEADER_LENGTH;
    const link = createLinkModel(parameters);
    const session = createDeviceSession({ device, sendFrame, endConnection });
    const registration = { dropLink };
    const pendingWriteRejecters = new Set();
    let pairingTimerId;
    let isEncrypted = false;
    let isOpen = true;

    function sendFrame(frame) {
        for (let offset = 0; offset < frame.length; offset += maxFragmentLength) {
            const fragment = frame.subarray(offset, offset + maxFragmentLength);
            link.sendToPhone(fragment.length, () => onData(fragment));
        }
    }

    function endConnection() {
        link.sendToPhone(0, () => link.runAtNextEvent(() => dropLink('link_lost')));
    }

    function closeConnection(error) {
        isOpen = false;
        clearTimeout(pairingTimerId);
        link.close();
        device.setState(({ connections }) => ({
            connections: connections.filter((other) => other !== registration),
            isHighPriority: false,
        }));
        session.close();
        pendingWriteRejecters.forEach((rejectWrite) => rejectWrite(error));
    }

    function dropLink(code) {
        if (isOpen) {
            const error = new TransportError(code, `simulated connection ended with ${code}`);
            closeConnection(error);
            onDisconnect(error);
        }
    }

    function pairDevice(onPaired, onError) {
        pairingTimerId = setTimeout(() => {
            const fault = takeFault(device, 'pairing');
            if (fault) {
                onError(new TransportError(fault.code, `simulated pairing ended with ${fault.code}`));
            } else {
                isEncrypted = true;
                onPaired();
            }
        }, device.getState().pairingDelayMs);
    }

    function writeWithResponse(fragment) {
        return new Promise((resolve, reject) => {
            function sendFragment() {
                link.sendToDevice(fragment.length, () => {
                    session.receiveBytes(fragment);
                    link.runAtNextEvent(() => {
                        pendingWriteRejecters.delete(reject);
                        resolve();
                    });
                });
            }

            pendingWriteRejecters.add(reject);
            if (isEncrypted) {
                sendFragment();
            } else {
                pairDevice(sendFragment, reject);
            }
        });
    }

    device.setState(({ connections, totalConnectionCount }) => ({
        connections: [...connections, registration],
        totalConnectionCount: totalConnectionCount + 1,
    }));

    return {
        supportsWriteWithoutResponse: parameters.supportsWriteWithoutResponse,
        getMtu: () => parameters.mtu,
        refreshMtu: () => Promise.resolve(),

        async write(fragment, { withResponse }) {
            if (!isOpen) {
                throw new TransportError('link_lost', 'write on a closed connection');
            }
            if (fragment.length > maxFragmentLength) {
                throw new TransportError(
                    'write_failed',
                    `fragment length ${fragment.length} exceeds ${maxFragmentLength}`,
                );
            }
            if (device.getState().areWritesStalled) {
                await new Promise(() => {});
            } else if (withResponse) {
                await writeWithResponse(fragment);
            } else if (isEncrypted) {
                link.sendToDevice(fragment.length, () => session.receiveBytes(fragment));
            }
        },

        async setHighPriority(isHigh) {
            if (isOpen) {
                link.setHighPriority(isHigh);
                device.setState({ isHighPriority: isHigh });
            }
        },

        async disconnect() {
            if (isOpen) {
                closeConnection(new TransportError('link_lost', 'connection was closed by the phone'));
            }
        },
    };
}
