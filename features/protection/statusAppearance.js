import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';

/** The icon and tone of each `ProtectionStatus`. Its text is `protection.status.<status>`. */
export const STATUS_APPEARANCE = {
    protected: { icon: ShieldCheck, tone: 'success' },
    underProtected: { icon: ShieldAlert, tone: 'danger' },
    overProtected: { icon: ShieldPlus, tone: 'warning' },
    notMeasured: { icon: ShieldQuestionMark, tone: 'textSecondary' },
};
