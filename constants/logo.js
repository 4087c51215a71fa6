// Path data for a 24 × 24 viewBox. Stroke both paths 1.25 wide, with round caps and joins and no fill.
export const LOGO_SHIELD_PATH =
    'M12 2.75C14.4 4.5 17.1 5.4 20 5.55V11.5C20 16.1 17 19.4 12 21.25C7 19.4 4 16.1 4 11.5V5.55C6.9 5.4 9.6 4.5 12 2.75Z';
export const LOGO_WAVE_PATH = 'M7.2 13.7H9.4V9.3H12V13.7H14.6V9.3H16.8';
