import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useIsOffline } from '../../services/useIsOffline';
import type { BaseMap } from './useBaseMap';

interface BaseMapWarningProps {
  status: BaseMap['status'];
  onRetry(): void;
  onUsePlain(): void;
}

export function BaseMapWarning({ status, onRetry, onUsePlain }: BaseMapWarningProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (status === 'loading' || status === 'complete') {
    return null;
  }
  if (isOffline) {
    return (
      <Banner
        icon={WifiOff}
        message={t('imageExport.warnings.offline')}
        action={{ label: t('imageExport.usePlain'), onPress: onUsePlain }}
      />
    );
  }
  return (
    <Banner
      message={t(`imageExport.warnings.${status}`)}
      action={{ label: t('imageExport.reloadMap'), onPress: onRetry }}
    />
  );
}
