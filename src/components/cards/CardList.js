import { FlatList, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { SectionHeading } from '../common/SectionHeading.js';

/**
 * A virtualised list whose rows join into cards, and which ends clear of a floating button. Items
 * have an `id`. A change in `getHeading(item)` starts a new card under that heading, and an item
 * for which `isStandalone(item)` is true is drawn between cards.
 */
export function CardList({
  items,
  renderItem,
  getHeading = () => null,
  isStandalone = () => false,
  header,
  footer,
  emptyState,
  ...listProps
}) {
  const styles = useStyles();

  function areInOneCard(first, second) {
    return (
      Boolean(first && second) &&
      !isStandalone(first) &&
      !isStandalone(second) &&
      getHeading(first) === getHeading(second)
    );
  }

  function renderRow({ item, index }) {
    const previousItem = items[index - 1];
    const heading = getHeading(item);
    const hasHeading = Boolean(heading) && (!previousItem || getHeading(previousItem) !== heading);
    const isFirst = !areInOneCard(previousItem, item);
    const isLast = !areInOneCard(item, items[index + 1]);
    return (
      <>
        {hasHeading && <SectionHeading style={styles.spaced}>{heading}</SectionHeading>}
        {isStandalone(item) ? (
          <View style={styles.spaced}>{renderItem(item)}</View>
        ) : (
          <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            <View style={!isFirst && styles.dividedRow}>{renderItem(item)}</View>
          </View>
        )}
      </>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      ListHeaderComponent={header ? <View style={styles.stack}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.stack}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.page,
    paddingBottom: SIZES.floatingButton + SPACING.card,
  },
  stack: { gap: SPACING.gap, marginBottom: SPACING.gap },
  spaced: { marginBottom: SPACING.gap },
  row: {
    paddingHorizontal: SPACING.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: SPACING.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
