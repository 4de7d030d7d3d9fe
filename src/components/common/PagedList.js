import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../styles/theme.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import AsyncContent from './AsyncContent.js';
import Button from './Button.js';
import Notice from './Notice.js';
import Spinner from './Spinner.js';

const getItemKey = (item) => item.id;
const KEEP_SCROLL_OFFSET = { disabled: true };

function renderFooter({ data, error, isLoadingMore, retry }) {
  if (isLoadingMore) return <Spinner style={styles.footer} />;
  if (!data || !error) return null;
  return (
    <Notice tone="warning" message={getErrorMessage(error)} style={styles.footer}>
      <Button label="Try again" variant="outlined" onPress={retry} />
    </Notice>
  );
}

/** An endless list of the `result` of `usePagedQuery` or `usePagedSubscription`, with all its states. */
function PagedList({ result, renderItem, header, emptyState, itemGap = spacing.compact, ...listProps }) {
  return (
    <View style={styles.container}>
      <FlashList
        data={result.data ?? []}
        keyExtractor={getItemKey}
        renderItem={({ item }) => <View style={{ paddingBottom: itemGap }}>{renderItem(item)}</View>}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={<AsyncContent result={result}>{() => emptyState}</AsyncContent>}
        ListFooterComponent={renderFooter(result)}
        onEndReached={result.loadMore}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        tabIndex={0}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flex: 1 },
  content: { padding: spacing.medium },
  header: { gap: spacing.medium, paddingBottom: spacing.medium },
  footer: { marginVertical: spacing.small },
});

export default PagedList;
