import { memo } from 'react';

import { useTheme } from '../hooks/useTheme';

/** A decorative Lucide icon; the text beside it carries the meaning. */
function ThemedIcon({ icon: Icon, tone = 'textSecondary', size = 20 }) {
    const { colors } = useTheme();

    return <Icon color={colors[tone]} size={size} style={{ flexShrink: 0 }} aria-hidden />;
}

// An SVG costs far more to render than the text beside it, and Live renders each second.
export default memo(ThemedIcon);
