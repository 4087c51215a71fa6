/** Translates an `ErrorInfo` into what happened (`title`) and what to do next (`message`). */
export function translateError({ code, details }, t) {
    return {
        title: t([`errors.${code}.title`, 'errors.unexpected.title'], details),
        message: t([`errors.${code}.message`, 'errors.unexpected.message'], details),
    };
}
