import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { useContentStyle } from '../hooks/useContentStyle';

// Anchoring the scroll position to a row would hide the header and any row that is inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

/** The virtualized body of a tab screen: an optional `header`, then one card for each item. */
export default function CardList({ header, renderCard, ...listProps }) {
    return (
        <FlashList
            renderItem={({ item, index }) => <View style={styles.item}>{renderCard(item, index)}</View>}
            ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
            maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
            contentContainerStyle={useContentStyle()}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    item: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
