import { AxeBuilder } from '@axe-core/playwright';

import { SIZE } from '../../../constants/layout';

const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], button, input, textarea';

// The navigator keeps inactive screens in the document; on a phone they are detached.
const INACTIVE_SELECTOR = '[aria-hidden=true]';

async function findAxeViolations(page) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude(INACTIVE_SELECTOR).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

async function findSmallTargets(page) {
    const controls = page.locator(CONTROL_SELECTOR).and(page.locator(`:not(${INACTIVE_SELECTOR} *)`));
    const sizes = await controls.filter({ visible: true }).evaluateAll((elements) =>
        elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
            name: ariaLabel ?? textContent,
            width: offsetWidth,
            height: offsetHeight,
        })),
    );
    return sizes
        .filter(({ width, height }) => Math.min(width, height) < SIZE.touchTarget)
        .map(({ name, width, height }) => `touch target "${name}" is ${width} × ${height}`);
}

/** Returns a description of each serious axe violation and each undersized control on the current screen. */
export async function auditScreen(page) {
    return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
