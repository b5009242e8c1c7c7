import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../state/use-actor';
import { Column } from '../../ui/layout';
import { TabBar } from './tab-bar';

/** A tab stays mounted behind the open one, and must not be announced by a screen reader. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column isFlexible aria-hidden={!useIsFocused()}>
      {children}
    </Column>
  );
}

export function TabsLayout(): ReactNode {
  const canSell = useHasPermission('tickets.sell');
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={canSell}>
        <Tabs.Screen name="sell" />
      </Tabs.Protected>
      <Tabs.Screen name="find" />
      <Tabs.Screen name="reports" />
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
