import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useFileActions } from '../../components/useFileActions';
import { FONTS, SPACING } from '../../theme/tokens';

interface HomeHeaderProps {
  hasActions: boolean;
  onNewFolder(): void;
}

export function HomeHeader({ hasActions, onNewFolder }: HomeHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickAndImportFile } = useFileActions();
  return (
    <View style={styles.header}>
      <Logo size={32} />
      <Text
        role="heading"
        variant="title"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.wordmark}
      >
        {displayName}
      </Text>
      {hasActions && (
        <>
          <IconButton
            icon={FileUp}
            accessibilityLabel={t('library.importFile')}
            onPress={pickAndImportFile}
          />
          <IconButton
            icon={FolderPlus}
            accessibilityLabel={t('library.newFolder')}
            onPress={onNewFolder}
          />
          <IconButton
            icon={Settings}
            accessibilityLabel={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  // The wordmark keeps its typeface in every language.
  wordmark: { flex: 1, marginLeft: 10, fontFamily: FONTS.bold, fontWeight: 'normal' },
});
