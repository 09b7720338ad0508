import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import uniqueId from 'es-toolkit/compat/uniqueId';

import type { StaffNavigate, StaffScopeParams } from './types';

interface StaffNavigation {
  getState: () => NavigationState;
  dispatch: (action: NavigationAction) => void;
}

/**
 * The returned function pushes a section, which adds a browser history entry. The routes beneath it
 * get new keys, so their screens receive `beforeRemove` and unmount. `MountOnFocus` defers their
 * next mount.
 */
export function createStaffNavigate(navigation: StaffNavigation): StaffNavigate {
  return (name, params) => {
    const state = navigation.getState();
    const current = state.routes[state.index];
    const { clubId, courseId }: StaffScopeParams = current?.params ?? {};
    const isCurrent =
      current?.name === name && clubId === params.clubId && courseId === params.courseId;
    if (isCurrent && !params.flightId) return;

    const routes = [...state.routes, { name, params }].map((route) => ({
      ...route,
      key: uniqueId(route.name),
    }));
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  };
}
