import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Ruler from 'lucide-react-native/icons/ruler';
import Star from 'lucide-react-native/icons/star';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Switch } from '../../components/Switch';
import { UnsavedChangesBanner } from '../../components/UnsavedChangesBanner';
import { useFileActions } from '../../components/useFileActions';
import { useStoreListing } from '../../components/useStoreListing';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { useSettings, useUpdateSettings } from '../../stores/settingsStore';
import { SPACING } from '../../theme/tokens';
import { LANGUAGE_NAMES } from './languageNames';
import { PointSizeSetting } from './PointSizeSetting';
import { SettingPicker, type PickedSetting } from './SettingPicker';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { areaUnit, lengthUnit, hideZoomButtons, language } = useSettings((settings) => settings);
  const updateSettings = useUpdateSettings();
  const { pickAndRestoreBackup } = useFileActions();
  const { rateApp } = useStoreListing();
  const [pickedSetting, setPickedSetting] = useState<PickedSetting | null>(null);

  return (
    <Screen title={t('settings.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <UnsavedChangesBanner />
        <ListGroup title={t('settings.units')}>
          <ListRow
            icon={Pentagon}
            title={t('settings.area')}
            value={formatter.getUnitName(areaUnit)}
            onPress={() => setPickedSetting('areaUnit')}
          />
          <ListRow
            icon={Ruler}
            title={t('settings.length')}
            value={formatter.getUnitName(lengthUnit)}
            onPress={() => setPickedSetting('lengthUnit')}
          />
        </ListGroup>
        <ListGroup title={t('settings.map')}>
          <ListRow
            icon={ZoomIn}
            title={t('settings.hideZoomButtons')}
            trailing={
              <Switch
                accessibilityLabel={t('settings.hideZoomButtons')}
                value={hideZoomButtons}
                onValueChange={(value) => updateSettings({ hideZoomButtons: value })}
              />
            }
          />
          <PointSizeSetting />
        </ListGroup>
        <ListGroup title={t('settings.yourData')}>
          <ListRow
            icon={FileDown}
            title={t('settings.backUp')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow icon={FileUp} title={t('settings.restore')} onPress={pickAndRestoreBackup} />
        </ListGroup>
        <ListGroup title={t('settings.app')}>
          <ListRow
            icon={Languages}
            title={t('settings.language')}
            value={language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language]}
            onPress={() => setPickedSetting('language')}
          />
          <ListRow icon={Star} title={t('settings.rate')} onPress={rateApp} />
          <ListRow
            icon={Info}
            title={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScrollView>
      {pickedSetting && (
        <SettingPicker setting={pickedSetting} onClose={() => setPickedSetting(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
