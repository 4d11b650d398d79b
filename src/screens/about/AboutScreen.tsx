import Crosshair from 'lucide-react-native/icons/crosshair';
import Globe from 'lucide-react-native/icons/globe';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { version } from '../../../package.json';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useStoreListing } from '../../components/useStoreListing';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

const TOPICS = [
  { name: 'method', icon: Globe },
  { name: 'accuracy', icon: Crosshair },
  { name: 'privacy', icon: ShieldCheck },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const { openStorePage } = useStoreListing();
  return (
    <Screen title={t('settings.about.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <Logo size={56} />
          <View>
            <Text variant="heading">{displayName}</Text>
            <Text variant="caption" color="textSecondary">
              {t('settings.about.version', { version })}
            </Text>
          </View>
        </View>
        <ListGroup>
          {TOPICS.map(({ name, icon }) => (
            <View key={name} style={styles.topic}>
              <View style={styles.topicHeader}>
                <IconTile icon={icon} />
                <Text role="heading" variant="bodyStrong" style={styles.topicTitle}>
                  {t(`settings.about.${name}Title`)}
                </Text>
              </View>
              <Text color="textSecondary" style={styles.topicText}>
                {t(`settings.about.${name}`)}
              </Text>
            </View>
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow icon={Store} title={t('settings.about.storePage')} onPress={openStorePage} />
          <ListRow
            icon={ScrollText}
            title={t('settings.about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: SPACING.xs },
  topic: { gap: SPACING.sm, padding: 14 },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  topicTitle: { flex: 1 },
  topicText: { fontSize: 15 },
});
