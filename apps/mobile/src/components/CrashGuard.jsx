import { mdiAlertCircleOutline } from '@mdi/js';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { layoutStyles } from '../styles/layout.styles';
import { EmptyView } from './EmptyView';

function CrashNotice({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <EmptyView
      testID="crash-notice"
      icon={mdiAlertCircleOutline}
      title={t('crash.title')}
      message={t('crash.message')}
      actionLabel={t('crash.restart')}
      onAction={() => resetErrorBoundary()}
      style={[layoutStyles.fill, layoutStyles.centered]}
    />
  );
}

/** Shows a way back in, instead of a blank page, when a screen throws while rendering. */
export function CrashGuard({ children }) {
  return <ErrorBoundary FallbackComponent={CrashNotice}>{children}</ErrorBoundary>;
}
