import { createElement, type ComponentType } from 'react';
import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { ScriptGate } from '../shell/ScriptGate';
import type * as AllScreens from './screens';

type Screens = typeof AllScreens.screens;

/** One import for all of them, because Metro moves what two routes share into the first screen's scripts. */
const loadScreens = (): Promise<Screens> => import('./screens').then(({ screens }) => screens);

const whileLoading = (
  <Screen header={<BackHeader />}>
    <SkeletonRows leading="avatar" />
  </Screen>
);

export const lazyScreen = (name: keyof Screens): ComponentType =>
  function LazyScreen() {
    return (
      <ScriptGate load={loadScreens} whileLoading={whileLoading}>
        {(screens) => createElement(screens[name])}
      </ScriptGate>
    );
  };
