import * as fc from 'fast-check';

import { AppError } from '../../utils/errors';
import { redactError } from './redactError';

const HERMES_FRAMES = '    at decodeSample (address at index.android.bundle:1:2345)\n    at forEach (native)';

function createHermesError(message) {
    return Object.assign(new AppError('link_lost', message), { stack: `Error: ${message}\n${HERMES_FRAMES}` });
}

test('keeps only the code and the stack frames, whatever the message', () => {
    const lineArbitrary = fc.oneof(fc.string(), fc.constant('    at Gebze KM 42 (onMv:1:950)'));

    fc.assert(
        fc.property(fc.array(lineArbitrary), (lines) => {
            const { message, stack } = redactError(createHermesError(lines.join('\n')));

            expect({ message, stack }).toEqual({ message: 'link_lost', stack: `Error: link_lost\n${HERMES_FRAMES}` });
        }),
        { seed: 1 },
    );
});

test('drops the original lines of a message that was replaced later', () => {
    const error = createHermesError('invalid sample\nonMv -950');
    error.message = 'replaced';

    expect(redactError(error).stack).not.toContain('-950');
});

test('drops the cause and every other property', () => {
    const error = Object.assign(new Error('failed', { cause: 'token' }), { config: { headers: 'Bearer token' } });

    expect(Object.getOwnPropertyNames(redactError(error)).sort()).toEqual(['message', 'stack']);
});

test.each([['onMv -950'], [null], [undefined], [{ code: 'onMv -950' }]])(
    'keeps nothing of the thrown value %p',
    (value) => {
        expect(redactError(value).stack).toBe('Error: unexpected');
    },
);
