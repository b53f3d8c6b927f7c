import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { i18n } from '../i18n';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Replaces a tree that failed to render with a button that mounts it anew. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <ScrollView
        className="flex-1 bg-background"
        contentContainerClassName="grow px-4 py-12"
      >
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={i18n.t('error.title')}
          message={i18n.t('error.crash')}
          action={{
            label: i18n.t('error.restart'),
            onPress: () => this.setState({ hasFailed: false }),
          }}
        />
      </ScrollView>
    );
  }
}
