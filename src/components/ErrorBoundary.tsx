import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

/** Replaces `children` after a rendering error, and mounts them afresh on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <UnexpectedError onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function UnexpectedError({ onReset }: { onReset(): void }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.unexpectedError.title')}
        message={t('common.unexpectedError.message')}
      >
        <Button label={t('common.unexpectedError.action')} onPress={onReset} />
      </EmptyState>
    </ScreenFrame>
  );
}
