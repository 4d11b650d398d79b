import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { searchFeatures, type Feature } from '../../../editor/featureSearch';
import type { ProjectDocument } from '../../../model/projectDocument';
import { useEditor } from '../../../stores/editor/editorContext';
import { SPACING } from '../../../theme/tokens';
import { ContentsActions } from './ContentsActions';
import { FeatureList, useListSheetHeight } from './FeatureList';
import { GoToCoordinatesDialog } from './GoToCoordinatesDialog';
import { MeasurementSums } from './MeasurementSums';
import { SheetHeader, type EditorSheetProps } from './SheetHeader';

function listFeatures(document: ProjectDocument) {
  const shapes = Array.from(document.shapes.values());
  return { shapes, features: (shapes as Feature[]).concat(Array.from(document.markers.values())) };
}

/** The project's contents: its sums, and every shape and marker. */
export function FeatureListSheet({
  projectName,
  ...sheetProps
}: EditorSheetProps & { projectName: string }) {
  const { t } = useTranslation();
  const { document } = useEditor();
  const [{ shapes, features }, setContents] = useState(() => listFeatures(document));
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchFeatures(features, deferredQuery), [features, deferredQuery]);
  const isEmpty = features.length === 0;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const actions = <ContentsActions onGoToCoordinates={() => setIsDialogOpen(true)} />;

  useEffect(() => document.subscribe(() => setContents(listFeatures(document))), [document]);

  return (
    <Sheet height={useListSheetHeight()} {...sheetProps}>
      <View style={styles.header}>
        <SheetHeader title={projectName} onClose={sheetProps.onClose} />
        {!isEmpty && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('editor.contents.search')}
          />
        )}
      </View>
      {isEmpty ? (
        <>
          {actions}
          <EmptyState
            title={t('editor.contents.emptyTitle')}
            message={t('editor.contents.emptyMessage')}
          />
        </>
      ) : (
        <FeatureList
          features={matches}
          header={
            matches === features ? (
              <>
                {actions}
                <MeasurementSums shapes={shapes} />
              </>
            ) : null
          }
          emptyState={
            <Text color="textSecondary" style={styles.noMatches}>
              {t('editor.contents.noMatches')}
            </Text>
          }
        />
      )}
      {isDialogOpen && <GoToCoordinatesDialog onClose={() => setIsDialogOpen(false)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
  noMatches: { padding: SPACING.xxl, textAlign: 'center' },
});
