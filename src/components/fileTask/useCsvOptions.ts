import { useTranslation } from 'react-i18next';
import type { CsvOptions } from '../../formats/csv/writeCsv';
import { useFormatter } from '../../i18n/useFormatter';
import { useSettings } from '../../stores/settingsStore';

/** Returns the CSV headers in the app's language, and the default units. */
export function useCsvOptions(): CsvOptions {
  const { t } = useTranslation();
  const { getUnitSymbol } = useFormatter();
  const areaUnit = useSettings((settings) => settings.areaUnit);
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const labels = {
    name: t('files.csv.name'),
    type: t('files.csv.type'),
    area: `${t('files.csv.area')} (${getUnitSymbol(areaUnit)})`,
    perimeter: `${t('files.csv.perimeter')} (${getUnitSymbol(lengthUnit)})`,
    length: `${t('files.csv.length')} (${getUnitSymbol(lengthUnit)})`,
    latitude: t('files.csv.latitude'),
    longitude: t('files.csv.longitude'),
    note: t('files.csv.note'),
    polygon: t('features.unnamedPolygon'),
    polyline: t('features.unnamedPolyline'),
    marker: t('features.unnamedMarker'),
  };
  return { labels, units: { areaUnit, lengthUnit } };
}
