// A phone draws no focus outline around a text input, and no permanent scroll bar.
const PHONE_STYLES = 'input, textarea { outline: none; min-width: 0; } * { scrollbar-width: none; }';

function loadScript(url) {
    return new Promise((resolve, reject) => {
        document.head.append(
            Object.assign(document.createElement('script'), { src: url, onload: resolve, onerror: reject }),
        );
    });
}

/** Loads CanvasKit, which Skia reads from a global when the first chart module is evaluated. */
export async function prepareBrowser() {
    document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }));
    await loadScript('/canvaskit.js');
    globalThis.CanvasKit = await globalThis.CanvasKitInit();
}
