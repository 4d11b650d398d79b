import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { useFormatter } from '../../i18n/useFormatter';
import { LANGUAGES } from '../../model/settings';
import { AREA_UNITS, LENGTH_UNITS, type Unit } from '../../model/units';
import { useSettings, useUpdateSettings } from '../../stores/settingsStore';
import { LANGUAGE_NAMES } from './languageNames';

export type PickedSetting = 'areaUnit' | 'lengthUnit' | 'language';

interface SettingPickerProps {
  setting: PickedSetting;
  onClose(): void;
}

export function SettingPicker({ setting, onClose }: SettingPickerProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentValue = useSettings((settings) => settings[setting]);
  const updateSettings = useUpdateSettings();

  const describeUnit = (unit: Unit) => ({
    id: unit,
    label: formatter.getUnitName(unit),
    value: formatter.getUnitSymbol(unit),
  });
  const { title, options } = {
    areaUnit: { title: t('settings.area'), options: AREA_UNITS.map(describeUnit) },
    lengthUnit: { title: t('settings.length'), options: LENGTH_UNITS.map(describeUnit) },
    language: {
      title: t('settings.language'),
      options: [
        { id: 'system', label: t('settings.systemLanguage') },
        ...LANGUAGES.map((id) => ({ id, label: LANGUAGE_NAMES[id] })),
      ],
    },
  }[setting];

  return (
    <ActionMenu
      title={title}
      onClose={onClose}
      items={options.map(({ id, ...texts }) => ({
        ...texts,
        isSelected: id === currentValue,
        onPress: () => updateSettings({ [setting]: id }),
      }))}
    />
  );
}
