import { createDateFormatters } from './dateFormat';
import { createNumberFormatters } from './numberFormat';

/** Returns every formatter that depends on the user's preferences. `t` translates into `language`. */
export function createFormatters({ language, potentialUnit, t }) {
    return {
        language,
        potentialUnit,
        ...createNumberFormatters({ language, potentialUnit }),
        ...createDateFormatters({ language, t }),
    };
}
