import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme/tokens';
import { CardSlice } from '../CardSlice';
import { SectionTitle } from '../SectionTitle';
import { FolderRow } from './FolderRow';
import type { LibraryDialog } from './libraryDialog';
import type { LibraryItem } from './libraryItems';
import { ProjectRow } from './ProjectRow';

interface LibraryListProps {
  items: LibraryItem[];
  onOpenDialog(dialog: LibraryDialog): void;
}

const getItemKey = (item: LibraryItem) => item.key;
const getItemType = (item: LibraryItem) => item.type;

/** By default the list would scroll to hide a row that is added at the top. */
const SCROLL_ANCHORING = { disabled: true };

export function LibraryList({ items, onOpenDialog }: LibraryListProps) {
  const { t } = useTranslation();

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<LibraryItem>) =>
      item.type === 'heading' ? (
        <SectionTitle title={t(`library.${item.key}`)} />
      ) : (
        <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
          {item.type === 'folder' ? (
            <FolderRow
              folder={item.folder}
              projectCount={item.projectCount}
              onOpenDialog={onOpenDialog}
            />
          ) : (
            <ProjectRow
              project={item.project}
              folderName={item.folderName}
              onOpenDialog={onOpenDialog}
            />
          )}
        </CardSlice>
      ),
    [t, onOpenDialog],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button.
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SIZES.button + SPACING.xl,
  },
});
