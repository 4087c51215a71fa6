import { html } from './markup';
import { describeStatus } from '../visitText';

// Path data for a 12 × 12 viewBox. Each status has its own shape, so that it survives a greyscale print.
const SYMBOLS = {
    protected: { tone: 'success', path: 'M3.4 6.2 5.2 8 8.6 4.3' },
    underProtected: { tone: 'danger', path: 'M4 4 8 8M8 4 4 8' },
    overProtected: { tone: 'warning', path: 'M6 3.3V8.7M3.3 6H8.7' },
    notMeasured: { tone: 'muted', path: 'M3.5 6H8.5' },
};
const FINDING_PATH = 'M6 3.1V6.4M6 8.8V8.9';

function renderSymbol(path) {
    return html`<svg class="symbol" viewBox="0 0 12 12" aria-hidden="true">
        <circle cx="6" cy="6" r="6" />
        <path d="${path}" />
    </svg>`;
}

/** `status` is a `ProtectionStatus`, or null without a reading. */
export function renderStatus(status, t) {
    const { tone, path } = SYMBOLS[status ?? 'notMeasured'];
    return html`<span class="status ${tone}">${renderSymbol(path)}${describeStatus(status, t)}</span>`;
}

export function renderFindingTitle({ tone, title }) {
    return html`<span class="status ${tone}">${renderSymbol(FINDING_PATH)}${title}</span>`;
}

/**
 * @param {{ title: unknown, widthPercent?: number, isNumeric?: boolean }[]} columns Those without a width share the rest.
 * @param {unknown[][]} rows
 */
export function renderTable(columns, rows) {
    const attributes = columns.map(({ widthPercent, isNumeric }) => {
        const width = widthPercent ? `${widthPercent}%` : 'auto';
        return html`class="${isNumeric ? 'number' : 'text'}" style="width: ${width}"`;
    });
    const renderRow = (cells) =>
        html`<tr>
            ${cells.map((cell, index) => html`<td ${attributes[index]}>${cell}</td>`)}
        </tr>`;

    return html`<table>
        <thead>
            <tr>
                ${columns.map(({ title }, index) => html`<th ${attributes[index]}>${title}</th>`)}
            </tr>
        </thead>
        <tbody>
            ${rows.map(renderRow)}
        </tbody>
    </table>`;
}

/** Renders `[label, value]` pairs side by side. */
export function renderFacts(facts) {
    return html`<dl>
        ${facts.map(
            ([label, value]) =>
                html`<div>
                    <dt>${label}</dt>
                    <dd>${value}</dd>
                </div>`,
        )}
    </dl>`;
}

/** Renders a heading that stays on one page with its content. */
export function renderBlock(title, content) {
    return html`<div class="block">
        <h4>${title}</h4>
        ${content}
    </div>`;
}
