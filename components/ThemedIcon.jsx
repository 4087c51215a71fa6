import { useTheme } from '../hooks/useTheme';

/** A decorative Lucide icon; the text beside it carries the meaning. */
export default function ThemedIcon({ icon: Icon, tone = 'textSecondary', size = 20 }) {
    const { colors } = useTheme();

    return <Icon color={colors[tone]} size={size} style={{ flexShrink: 0 }} aria-hidden />;
}
