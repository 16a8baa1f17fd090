import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen} from '../../components';

function CrashScreen({onRestart}: {onRestart: () => void}) {
  const {t} = useTranslation('errors');
  return (
    <Screen>
      <EmptyState illustration="error" title={t('crash.title')} message={t('crash.message')}>
        <Button icon="refresh" label={t('crash.action')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

type ErrorBoundaryProps = {
  onError: (error: Error) => void;
  onRestart: () => void;
  children: ReactNode;
};

export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  restart() {
    this.props.onRestart();
    this.setState({hasError: false});
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.restart()} />
    ) : (
      this.props.children
    );
  }
}
