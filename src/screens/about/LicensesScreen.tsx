import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSlice } from '../../components/CardSlice';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import licenses from './licenses.json';

export function LicensesScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [expandedName, setExpandedName] = useState<string | null>(null);

  return (
    <Screen title={t('settings.about.licenses')}>
      <FlashList
        data={licenses.packages}
        extraData={expandedName}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.content}
        renderItem={({ item: { name, license, paragraphIndexes }, index }) => {
          const isExpanded = name === expandedName;
          const Chevron = isExpanded ? ChevronUp : ChevronDown;
          return (
            <CardSlice isFirst={index === 0} isLast={index === licenses.packages.length - 1}>
              <ListRow
                title={name}
                subtitle={license}
                isExpanded={isExpanded}
                trailing={<Chevron size={18} color={colors.textSecondary} />}
                onPress={() => setExpandedName(isExpanded ? null : name)}
              />
              {isExpanded && (
                <Text selectable variant="caption" color="textSecondary" style={styles.licenseText}>
                  {paragraphIndexes
                    .map((paragraphIndex) => licenses.paragraphs[paragraphIndex])
                    .join('\n\n')}
                </Text>
              )}
            </CardSlice>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  licenseText: { paddingHorizontal: 14, paddingBottom: SPACING.lg },
});
