import { ExpoRoot } from 'expo-router';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext, type Services } from '@/shared/services/services';

/** The providers above every route. The router adds the safe-area provider itself. */
export function createRootWrapper(services: Services): ComponentType<PropsWithChildren> {
  return function RootWrapper({ children }): ReactElement {
    return (
      <GestureHandlerRootView style={styles.root}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </GestureHandlerRootView>
    );
  };
}

export function createRoot(services: Services): ComponentType {
  const routes = require.context('./app');
  const RootWrapper = createRootWrapper(services);
  return function Root(): ReactElement {
    return <ExpoRoot context={routes} wrapper={RootWrapper} />;
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
